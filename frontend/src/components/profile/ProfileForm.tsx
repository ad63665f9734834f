import { MAX_CHARACTERS, nicknameSchema, parseInput } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useDraft } from "@/hooks/useDraft";
import { useMe, useUpdateMe } from "@/hooks/useMe";
import { useSubmission } from "@/hooks/useSubmission";

export function ProfileForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?(): void }): ReactNode {
  const me = useMe();
  const updateMe = useUpdateMe();
  const [draft, setDraft] = useDraft<{ nickname: string }>("profile");
  const nickname = draft?.value.nickname ?? me.nickname;

  const submission = useSubmission(async () => {
    await updateMe.mutateAsync({ nickname: parseInput(nicknameSchema, nickname) });
    setDraft(undefined);
    onSaved?.();
  });

  return (
    <>
      <View style={styles.avatar}>
        <Avatar user={{ ...me, nickname: nickname.trim() }} tone="me" size={112} />
      </View>
      <TextField
        label="Nickname"
        placeholder="What should we call you?"
        value={nickname}
        onChangeText={(text) => setDraft({ nickname: text })}
        onSubmitEditing={() => submission.submit()}
        error={submission.errorMessage}
        maxCharacters={MAX_CHARACTERS.nickname}
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <Button label={submitLabel} loading={submission.isPending} onPress={submission.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: "center" },
});
