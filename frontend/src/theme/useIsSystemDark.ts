import { useColorScheme } from "react-native";

export function useIsSystemDark(): boolean {
  return useColorScheme() === "dark";
}
