import type { AssistantStatus } from "@moonthread/core/base";
import { ASSISTANT_DAILY_LIMIT, ASSISTANT_ERRORS, DEFAULT_HELP_NOTICE } from "@moonthread/core/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Typography } from "@/components/ui/Typography";
import { MAX_LABEL_SCALE, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { HelpDetails } from "./HelpDetails";

function describeStatus({ isConfigured, remainingCount }: AssistantStatus): string {
  return isConfigured
    ? `${remainingCount} of ${ASSISTANT_DAILY_LIMIT} messages left today`
    : ASSISTANT_ERRORS.notConfigured.message;
}

/** The messages left today, and Get help, which also works offline. */
export function StatusLine({ status }: { status: AssistantStatus | undefined }): ReactNode {
  const { colors } = useTheme();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <View style={[styles.line, { borderTopColor: colors.border }]}>
      <Typography variant="caption" color="textSecond" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.text}>
        {status && describeStatus(status)}
      </Typography>
      <Button label="Get help" variant="plain" compact onPress={() => setIsHelpVisible(true)} />
      <Sheet title="Get help" visible={isHelpVisible} onClose={() => setIsHelpVisible(false)}>
        <HelpDetails notice={status?.helpNotice ?? DEFAULT_HELP_NOTICE} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.page,
    paddingRight: spacing.md,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
