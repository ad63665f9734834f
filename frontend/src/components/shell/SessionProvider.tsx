import { useEffect, useState, type ReactNode } from "react";

import { useAppDependencies } from "@/hooks/useAppDependencies";
import { SessionManagerContext } from "@/hooks/useSession";
import { SessionManager } from "@/services/session/SessionManager";
import { useAppFonts } from "@/theme/useAppFonts";

/** Renders `children` once the session and the fonts have loaded, so that all the navigators mount in one commit. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useAppDependencies();
  const [sessionManager] = useState(() => new SessionManager(dependencies));
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void sessionManager.restoreSession().then(() => setIsRestored(true));
    return () => void sessionManager.dispose();
  }, [sessionManager]);

  const isReady = useAppFonts() && isRestored;
  return isReady && <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
