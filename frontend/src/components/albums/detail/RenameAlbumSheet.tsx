import { MAX_CHARACTERS, type Album } from "@moonthread/core/base";
import { albumNameSchema, parseInput } from "@moonthread/core/contract";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useSubmission } from "@/hooks/useSubmission";
import { renameAlbum } from "@/services/albums/albumActions";

interface Props {
  album: Album;
  visible: boolean;
  onClose(): void;
}

export function RenameAlbumSheet({ album, visible, onClose }: Props): ReactNode {
  const account = useAccount();
  // An object, because an empty string would remove the draft and bring the old name back.
  const [draft, setDraft] = useDraft<{ name: string }>(`albums.name.${album.id}`);
  const name = draft?.value.name ?? album.name;

  const renaming = useSubmission(async () => {
    renameAlbum(account, album, parseInput(albumNameSchema, name));
    setDraft(undefined);
    onClose();
  });

  return (
    <Sheet title="Rename album" visible={visible} onClose={onClose}>
      <TextField
        label="Album name"
        value={name}
        onChangeText={(text) => setDraft({ name: text })}
        onSubmitEditing={() => renaming.submit()}
        maxCharacters={MAX_CHARACTERS.albumName}
        error={renaming.errorMessage}
        enterKeyHint="done"
        autoFocus
      />
      <Button label="Save" onPress={renaming.submit} />
    </Sheet>
  );
}
