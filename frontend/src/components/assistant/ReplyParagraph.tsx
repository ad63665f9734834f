import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Typography } from "@/components/ui/Typography";
import type { ReplyBlock } from "@/services/assistant/replyFormat";
import { textStyles } from "@/theme/textStyles";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function ReplyParagraph({ block: { kind, marker, spans } }: { block: ReplyBlock }): ReactNode {
  const { colors } = useTheme();
  // iOS does not slant a font that has no italic face, so italics also differ in colour.
  const emphasisStyles = { bold: textStyles.bodyStrong, italic: [styles.italic, { color: colors.textSecond }] };
  return (
    <View style={styles.row}>
      {marker && (
        <Typography variant="bodyStrong" color="accent" style={styles.marker}>
          {marker}
        </Typography>
      )}
      <Typography variant={kind === "heading" ? "bodyStrong" : "body"} selectable style={styles.text}>
        {spans.map(({ text, emphasis }, index) => (
          <Text key={index} style={emphasis && emphasisStyles[emphasis]}>
            {text}
          </Text>
        ))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingBottom: 2 },
  marker: { minWidth: spacing.lg },
  text: { flex: 1 },
  italic: { fontStyle: "italic" },
});
