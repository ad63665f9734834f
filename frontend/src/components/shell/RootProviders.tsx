import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { KeyboardProvider } from "@/components/ui/keyboard";
import { SystemThemeProvider } from "@/theme/SystemThemeProvider";

import { GestureRoot } from "./GestureRoot";
import { RootToastHost } from "./RootToastHost";

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureRoot style={styles.root}>
      <KeyboardProvider>
        <SystemThemeProvider>
          {children}
          <RootToastHost />
        </SystemThemeProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
