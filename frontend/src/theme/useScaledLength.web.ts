import type { DimensionValue } from "react-native";

import { formatScaledLength } from "./formatScaledLength";
import { MAX_TEXT_SCALE } from "./tokens";

export function useScaledLength(length: number, maxScale: number = MAX_TEXT_SCALE): DimensionValue {
  return formatScaledLength(length, maxScale) as DimensionValue;
}
