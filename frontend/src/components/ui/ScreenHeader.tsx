import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { navigateBack } from "@/utils/navigation";

import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

interface Props {
  title: string;
  subtitle?: string;
  /** "none" is for tabs, which get the large title. */
  leading?: "back" | "close" | "none";
  onLeadingPress?(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = "back",
  onLeadingPress = navigateBack,
  children,
}: Props): ReactNode {
  return (
    <View style={[styles.header, leading === "none" && styles.tabHeader]}>
      {leading === "back" && <IconButton icon={ChevronLeft} label="Back" color="textMain" onPress={onLeadingPress} />}
      {leading === "close" && <IconButton icon={X} label="Close" color="textMain" onPress={onLeadingPress} />}
      <View style={styles.titles}>
        <Typography role="heading" variant={leading === "none" ? "title" : "heading"} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecond" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 64, padding: spacing.sm },
  tabHeader: { paddingLeft: spacing.page, paddingTop: spacing.lg },
  titles: { flex: 1 },
});
