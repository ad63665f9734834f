import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactNode } from "react";

import { useIsSystemDark } from "./useIsSystemDark";
import { darkTheme, lightTheme, ThemeContext } from "./useTheme";

/** Follows the system's appearance while the app runs. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useIsSystemDark() ? darkTheme : lightTheme;
  const background = theme.colors.ground[2];
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [theme.isDark, background]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
