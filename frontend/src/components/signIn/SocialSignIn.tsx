import { api, type SignInResult, type SocialProvider } from "@moonthread/core/base";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";

import type { ApiClient } from "@/api/ApiClient";
import { Typography } from "@/components/ui/Typography";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";

interface Props {
  client: ApiClient;
  onSignedIn(session: SignInResult): Promise<void>;
}

/** One button for each provider that the operator has set up. */
export function SocialSignIn({ client, onSignedIn }: Props): ReactNode {
  const [providers, setProviders] = useState<SocialProvider[]>([]);
  const [buttonModule, setButtonModule] = useState<typeof import("./ProviderButton")>();
  const isInForeground = useIsAppInForeground();
  useEffect(() => {
    async function loadProviders(): Promise<void> {
      const { items } = await client.call(api.listSocialProviders);
      // Two routes show these buttons, so a static import would put expo-auth-session in the web's shared chunk.
      if (items.length > 0) setButtonModule(await import("./ProviderButton"));
      setProviders(items);
    }
    // When the server is unreachable the e-mail form reports it, and the next foreground asks again.
    if (isInForeground) loadProviders().catch(() => undefined);
  }, [client, isInForeground]);

  if (!buttonModule || providers.length === 0) return null;
  // PKCE needs `crypto.subtle`, which browsers withhold outside https and localhost.
  const isAvailable = Platform.OS !== "web" || window.isSecureContext;
  return (
    <>
      <Typography variant="small" color="textSecond" centered>
        {isAvailable ? "or" : "Other ways to sign in need a secure (https) address."}
      </Typography>
      {isAvailable &&
        providers.map((provider) => (
          <buttonModule.ProviderButton key={provider.id} provider={provider} client={client} onSignedIn={onSignedIn} />
        ))}
    </>
  );
}
