import type { ReactNode } from "react";

import { ToastHost } from "@/components/ui/ToastHost";
import { useSessionState } from "@/hooks/useSession";

export function RootToastHost(): ReactNode {
  return <ToastHost defaultPosition="bottom" avoidsRail={useSessionState().status === "signedIn"} />;
}
