import { api, MAX_CHARACTERS, type AlbumVisibility } from "@moonthread/core/base";
import { albumNameSchema, parseInput } from "@moonthread/core/contract";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { ListGroup } from "@/components/ui/ListGroup";
import { RadioCard } from "@/components/ui/RadioCard";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { useDraft } from "@/hooks/useDraft";
import { useSubmission } from "@/hooks/useSubmission";
import { confirmPublicAlbum } from "@/services/albums/albumActions";
import { refreshAlbum } from "@/services/albums/albumCache";
import { albumKeys } from "@/services/albums/albumKeys";
import { spacing } from "@/theme/tokens";
import { createClientId } from "@/utils/clientId";

const VISIBILITY_LABEL = "Who can see this";
const VISIBILITY_OPTIONS = [
  { value: "private", title: "Private", detail: "Only you and people you invite." },
  { value: "public", title: "Public", detail: "Everyone, from your profile." },
] as const;

export function NewAlbumSheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactNode {
  const { client, queryClient } = useAccount();
  const couple = useCouple();
  const [nameDraft, setName] = useDraft<string>("albums.newName");
  const [visibility, setVisibility] = useState<AlbumVisibility>("private");
  const [sharedCoupleId, setSharedCoupleId] = useState<string>();
  const [clientId, setClientId] = useState(createClientId);
  const shareWithPartner = sharedCoupleId !== undefined && sharedCoupleId === couple?.id;

  function closeSheet(): void {
    setVisibility("private");
    setSharedCoupleId(undefined);
    setClientId(createClientId());
    onClose();
  }

  const creation = useSubmission(async () => {
    const name = parseInput(albumNameSchema, nameDraft?.value ?? "");
    if (visibility === "public" && !(await confirmPublicAlbum(name))) return;
    const album = await client.call(api.createAlbum, {
      body: { clientId, name, visibility, shareWithPartner, coupleId: sharedCoupleId },
    });
    queryClient.setQueryData(albumKeys.detail(album.id), album);
    refreshAlbum(queryClient, album.id);
    setName(undefined);
    closeSheet();
    router.push(`/albums/${album.id}`);
  });

  return (
    <Sheet title="New album" visible={visible} onClose={closeSheet}>
      <TextField
        label="Album name"
        placeholder="Our first summer"
        value={nameDraft?.value ?? ""}
        onChangeText={setName}
        maxCharacters={MAX_CHARACTERS.albumName}
        error={creation.errorMessage}
        enterKeyHint="done"
        autoFocus
      />
      <Field label={VISIBILITY_LABEL}>
        <View role="radiogroup" aria-label={VISIBILITY_LABEL} style={styles.options}>
          {VISIBILITY_OPTIONS.map(({ value, ...texts }) => (
            <RadioCard
              key={value}
              {...texts}
              icon={AUDIENCES[value].icon}
              selected={value === visibility}
              onPress={() => setVisibility(value)}
            />
          ))}
        </View>
      </Field>
      {couple && (
        <ListGroup>
          <SwitchRow
            icon={AUDIENCES.partner.icon}
            title="Share with my partner"
            detail={`${couple.partner.nickname} can add to it too.`}
            value={shareWithPartner}
            onChange={(isShared) => setSharedCoupleId(isShared ? couple.id : undefined)}
          />
        </ListGroup>
      )}
      <Button label="Create album" loading={creation.isPending} onPress={creation.submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
