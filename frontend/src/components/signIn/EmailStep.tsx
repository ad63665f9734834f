import { api } from "@moonthread/core/base";
import { emailSchema, parseInput } from "@moonthread/core/contract";
import type { ReactNode } from "react";

import type { ApiClient } from "@/api/ApiClient";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useSubmission } from "@/hooks/useSubmission";

interface Props {
  client: ApiClient;
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(): void;
}

export function EmailStep({ client, email, onChangeEmail, onCodeSent }: Props): ReactNode {
  const request = useSubmission(async () => {
    await client.call(api.requestEmailCode, { body: { email: parseInput(emailSchema, email) } });
    onCodeSent();
  });
  return (
    <>
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={() => request.submit()}
        error={request.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send me a code" loading={request.isPending} onPress={request.submit} />
    </>
  );
}
