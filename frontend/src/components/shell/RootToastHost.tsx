import { usePathname } from "expo-router";
import type { ReactNode } from "react";

import { ToastHost } from "@/components/ui/ToastHost";
import { useSessionState } from "@/hooks/useSession";

/** These headers start with their title, and have no control before it. */
const LARGE_TITLE_PATHS = ["/square", "/albums", "/me"];

export function RootToastHost(): ReactNode {
  const isSignedIn = useSessionState().status === "signedIn";
  const hasLargeTitle = LARGE_TITLE_PATHS.includes(usePathname());
  return <ToastHost defaultPosition="bottom" avoidsRail={isSignedIn} coversLeadingEdge={hasLargeTitle} />;
}
