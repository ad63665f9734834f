import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Provider as StoreProvider } from "react-redux";

import { AccountContext } from "@/hooks/useAccount";
import { useSessionState } from "@/hooks/useSession";

export function AccountProviders({ children }: { children: ReactNode }): ReactNode {
  const session = useSessionState();
  if (session.status !== "signedIn") return null;
  const { account } = session;
  return (
    <AccountContext key={account.userId} value={account}>
      <StoreProvider store={account.store}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </AccountContext>
  );
}
