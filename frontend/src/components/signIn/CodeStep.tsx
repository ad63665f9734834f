import { api, normalizeCode, normalizeEmail, type SignInResult } from "@moonthread/core/base";
import { parseInput, SIGN_IN_CODE_LENGTH, signInCodeSchema } from "@moonthread/core/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ApiClient } from "@/api/ApiClient";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { Typography } from "@/components/ui/Typography";
import { useSubmission } from "@/hooks/useSubmission";
import { describeSignInDevice } from "@/services/session/signInDevice";
import { showToast } from "@/services/toasts";

interface Props {
  client: ApiClient;
  email: string;
  onChangeEmail?(): void;
  onSignedIn(session: SignInResult): Promise<void>;
}

export function CodeStep({ client, email, onChangeEmail, onSignedIn }: Props): ReactNode {
  const [code, setCode] = useState("");

  const verification = useSubmission(async (typedCode: string) => {
    const body = { email, code: parseInput(signInCodeSchema, typedCode), ...(await describeSignInDevice()) };
    await onSignedIn(await client.call(api.verifyEmailCode, { body }));
  });
  const resend = useSubmission(async () => {
    await client.call(api.requestEmailCode, { body: { email } });
    setCode("");
    showToast("A new code is on its way", { tone: "success" });
  });

  function handleChange(typedCode: string): void {
    setCode(typedCode);
    if (normalizeCode(typedCode).length === SIGN_IN_CODE_LENGTH) verification.submit(typedCode);
  }

  return (
    <>
      <Typography color="textSecond" centered>
        We sent six digits to <Typography variant="bodyStrong">{normalizeEmail(email)}</Typography>
      </Typography>
      <TextField
        label="Sign-in code"
        hidesLabel
        variant="code"
        placeholder="······"
        value={code}
        onChangeText={handleChange}
        onSubmitEditing={() => verification.submit(code)}
        error={resend.errorMessage ?? verification.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label="Sign in" loading={verification.isPending} onPress={() => verification.submit(code)} />
      <View style={styles.links}>
        <Button label="Send a new code" variant="plain" compact loading={resend.isPending} onPress={resend.submit} />
        {onChangeEmail && <Button label="Change e-mail" variant="plain" compact onPress={onChangeEmail} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
