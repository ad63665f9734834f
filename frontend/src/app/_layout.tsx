import type { ReactNode } from "react";

import { RootNavigator } from "@/components/shell/RootNavigator";
import { RootProviders } from "@/components/shell/RootProviders";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <RootNavigator />
    </RootProviders>
  );
}
