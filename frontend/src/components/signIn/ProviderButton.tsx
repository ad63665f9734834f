import { api, ApiError, buildRoutePath, type SignInResult, type SocialProvider } from "@moonthread/core/base";
import { SOCIAL_CALLBACK_PATH } from "@moonthread/core/contract";
import { makeRedirectUri, useAuthRequest } from "expo-auth-session";
import type { ReactNode } from "react";

import type { ApiClient } from "@/api/ApiClient";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { useSubmission } from "@/hooks/useSubmission";
import { describeSignInDevice } from "@/services/session/signInDevice";

interface Props {
  provider: SocialProvider;
  client: ApiClient;
  onSignedIn(session: SignInResult): Promise<void>;
}

export function ProviderButton({ provider, client, onSignedIn }: Props): ReactNode {
  // The request is prepared before the tap, because a browser blocks a pop-up that opens late.
  const [request, , promptUser] = useAuthRequest(
    {
      clientId: "moonthread",
      redirectUri: makeRedirectUri({ path: SOCIAL_CALLBACK_PATH }),
      extraParams: { provider: provider.id },
    },
    { authorizationEndpoint: client.serverUrl + buildRoutePath(api.startSocialSignIn) },
  );

  const signIn = useSubmission(async () => {
    const result = await promptUser();
    if (result.type === "error" && result.params.error !== "access_denied") {
      throw new ApiError("unavailable", `Signing in with ${provider.label} didn't work. Please try again.`);
    }
    if (result.type !== "success") return;
    const body = { code: result.params.code, codeVerifier: request?.codeVerifier, ...(await describeSignInDevice()) };
    await onSignedIn(await client.call(api.signInSocially, { body }));
  });

  return (
    <Field error={signIn.errorMessage}>
      <Button
        label={`Continue with ${provider.label}`}
        variant="outlined"
        disabled={!request}
        loading={signIn.isPending}
        onPress={signIn.submit}
      />
    </Field>
  );
}
