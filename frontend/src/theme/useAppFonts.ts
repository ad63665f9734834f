import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

/** Returns whether text can be drawn. A browser swaps fonts in as they load, so it does not wait. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ DMMono_500Medium, DMSans_400Regular, DMSans_700Bold, Fraunces_700Bold });
  return Platform.OS === "web" || isLoaded || error !== null;
}
