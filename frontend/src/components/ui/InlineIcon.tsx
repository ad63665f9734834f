import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useScaledLength } from "@/theme/useScaledLength";

/** A small icon beside text. It grows with the user's text-size setting. */
export function InlineIcon({ icon: Icon, size, color }: { icon: LucideIcon; size: number; color: string }): ReactNode {
  const scaledSize = useScaledLength(size);
  return (
    <View style={{ width: scaledSize, height: scaledSize }}>
      <Icon size="100%" color={color} />
    </View>
  );
}
