import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface EntranceProps {
  children: ReactNode;
  /** The position among siblings that enter one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}
