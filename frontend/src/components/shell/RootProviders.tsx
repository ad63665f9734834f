import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { KeyboardProvider } from "@/components/ui/keyboard";
import { useAppDependencies } from "@/hooks/useAppDependencies";
import { SessionManagerContext } from "@/hooks/useSession";
import { SessionManager } from "@/services/session/SessionManager";
import { SystemThemeProvider } from "@/theme/SystemThemeProvider";

import { GestureRoot } from "./GestureRoot";
import { RootToastHost } from "./RootToastHost";

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useAppDependencies();
  const [sessionManager] = useState(() => new SessionManager(dependencies));
  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.dispose();
  }, [sessionManager]);

  return (
    <GestureRoot style={styles.root}>
      <KeyboardProvider>
        <SystemThemeProvider>
          <SessionManagerContext value={sessionManager}>
            {children}
            <RootToastHost />
          </SessionManagerContext>
        </SystemThemeProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
