import { createContext, useContext } from "react";

import { darkColors, lightColors, type Colors } from "./tokens";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const darkTheme: Theme = { colors: darkColors, isDark: true };
export const lightTheme: Theme = { colors: lightColors, isDark: false };

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
