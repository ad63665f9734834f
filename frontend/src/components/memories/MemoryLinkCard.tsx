import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { MemorySummary } from "./MemorySummary";

export function MemoryLinkCard({
  href,
  ...summaryProps
}: ComponentProps<typeof MemorySummary> & { href: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="link" feedback="fade" onPress={() => router.push(href)}>
      <Card style={styles.card}>
        <MemorySummary {...summaryProps}>
          <ChevronRight size={18} color={colors.textQuiet} />
        </MemorySummary>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
