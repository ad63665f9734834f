import { api, type SignInResult } from "@moonthread/core/base";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Illustration } from "@/components/brand/Illustration";
import { CodeStep } from "@/components/signIn/CodeStep";
import { SocialSignIn } from "@/components/signIn/SocialSignIn";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useAccountDeletion } from "@/hooks/accountDeletion/useAccountDeletion";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { useSubmission } from "@/hooks/useSubmission";
import { spacing } from "@/theme/tokens";

/** The fresh sign-in that a deletion needs. `onClose` is called when the user keeps the account. */
export function DeletionSignIn({ onClose }: { onClose(): void }): ReactNode {
  const { client } = useAccount();
  const { email } = useMe();
  const confirmDeletion = useAccountDeletion();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useSubmission(async (address: string) => {
    await client.call(api.requestEmailCode, { body: { email: address } });
    setIsCodeSent(true);
  });

  async function handleSignIn(freshSession: SignInResult): Promise<void> {
    Keyboard.dismiss();
    await confirmDeletion(freshSession);
    onClose();
  }

  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <Illustration icon={ShieldCheck} />
        <Typography variant="serifTitle" centered>
          Confirm it&apos;s you
        </Typography>
      </View>
      {email && isCodeSent ? (
        <CodeStep client={client} email={email} onSignedIn={handleSignIn} />
      ) : (
        <>
          <Typography color="textSecond" centered>
            Sign in once more, so that no one else can delete your account from this device.
          </Typography>
          {email && (
            <Field error={codeRequest.errorMessage}>
              <Button
                label="Send me a code"
                loading={codeRequest.isPending}
                onPress={() => codeRequest.submit(email)}
              />
            </Field>
          )}
          <SocialSignIn client={client} onSignedIn={handleSignIn} />
        </>
      )}
      <Button label="Cancel" variant="outlined" onPress={onClose} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: 440, alignSelf: "center", gap: spacing.md },
  introduction: { alignItems: "center", gap: spacing.sm },
});
