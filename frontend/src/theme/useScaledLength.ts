import { useWindowDimensions, type DimensionValue } from "react-native";

import { MAX_TEXT_SCALE } from "./tokens";

/** Returns `length` multiplied by the user's text-size setting, for a box that has to grow with its text. */
export function useScaledLength(length: number, maxScale: number = MAX_TEXT_SCALE): DimensionValue {
  return length * Math.min(useWindowDimensions().fontScale, maxScale);
}
