import type { Visibility } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { InlineIcon } from "@/components/ui/InlineIcon";
import { Typography } from "@/components/ui/Typography";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AUDIENCES } from "./audiences";

export function AudienceLabel({ visibility }: { visibility: Visibility }): ReactNode {
  const { colors } = useTheme();
  const { icon: Icon, label } = AUDIENCES[visibility];
  return (
    <View style={[styles.pill, { backgroundColor: colors.input, borderColor: colors.border }]}>
      <InlineIcon icon={Icon} size={13} color={visibility === "partner" ? colors.accent : colors.textSecond} />
      <Typography variant="captionStrong" color="textSecond">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
