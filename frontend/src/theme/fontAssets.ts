import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";

/** By font family. On the web, Metro resolves each asset to its URL. */
export const fontAssets = { DMMono_500Medium, DMSans_400Regular, DMSans_700Bold, Fraunces_700Bold };
