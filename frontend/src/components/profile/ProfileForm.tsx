import { MAX_CHARACTERS } from "@moonthread/core/base";
import { nicknameSchema, parseInput } from "@moonthread/core/contract";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TextField } from "@/components/ui/TextField";
import { useUploadProgress } from "@/hooks/media/useUploadProgress";
import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useMe, useUpdateMe } from "@/hooks/useMe";
import { useSubmission } from "@/hooks/useSubmission";
import { fileTransfer } from "@/services/media/fileTransfer";
import type { LocalFile } from "@/services/media/LocalFile";

import { AvatarField } from "./AvatarField";

/** An absent field is unchanged; a null `avatar` removes the picture. */
interface ProfileDraft {
  nickname?: string;
  avatar?: LocalFile | null;
}

export function ProfileForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?(): void }): ReactNode {
  const account = useAccount();
  const me = useMe();
  const updateMe = useUpdateMe();
  const [draft, setDraft] = useDraft<ProfileDraft>("profile");
  const { nickname = me.nickname, avatar } = draft?.value ?? {};
  const uploadProgress = useUploadProgress(avatar ? [avatar] : []);
  const updateDraft = (changes: ProfileDraft): void => setDraft({ ...draft?.value, ...changes });

  function uploadAvatar(file: LocalFile): Promise<string> {
    const { signal } = new AbortController();
    return fileTransfer.uploadFile(account, file, { signal, saveFile: (saved) => updateDraft({ avatar: saved }) });
  }

  const submission = useSubmission(async () => {
    const validNickname = parseInput(nicknameSchema, nickname);
    const avatarKey = avatar && (await uploadAvatar(avatar));
    await updateMe.mutateAsync({ nickname: validNickname, avatarKey });
    setDraft(undefined);
    onSaved?.();
    if (avatar) await fileTransfer.releaseFile(account, avatar, "sent");
  });

  return (
    <>
      <AvatarField
        user={{ ...me, nickname: nickname.trim() }}
        value={avatar}
        onChange={(value) => updateDraft({ avatar: value })}
        disabled={submission.isPending}
      />
      <TextField
        label="Nickname"
        placeholder="What should we call you?"
        value={nickname}
        onChangeText={(text) => updateDraft({ nickname: text })}
        onSubmitEditing={() => submission.submit()}
        readOnly={submission.isPending}
        error={submission.errorMessage}
        maxCharacters={MAX_CHARACTERS.nickname}
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <Button label={submitLabel} loading={submission.isPending} onPress={submission.submit} />
      {submission.isPending && avatar && <ProgressBar fraction={uploadProgress} label="Uploading your picture" />}
    </>
  );
}
