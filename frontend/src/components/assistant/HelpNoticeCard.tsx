import type { HelpNotice } from "@moonthread/core/base";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { HelpDetails } from "./HelpDetails";

export function HelpNoticeCard({ notice }: { notice: HelpNotice }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card role="alert" style={{ borderColor: colors.moon }}>
      <View style={styles.heading}>
        <LifeBuoy size={22} color={colors.moon} />
        <Typography variant="heading" style={styles.title}>
          {"You're not alone"}
        </Typography>
      </View>
      <HelpDetails notice={notice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
