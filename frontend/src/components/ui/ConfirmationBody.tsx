import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Confirmation } from "@/services/dialogs";
import { radius, spacing, typography } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";
import { useTheme } from "@/theme/useTheme";

import { Button } from "./Button";
import { Card } from "./Card";
import { Typography } from "./Typography";

interface Props {
  confirmation: Confirmation;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationBody({ confirmation, onAnswer }: Props): ReactNode {
  const { colors } = useTheme();
  const { message, consequences = [], confirmLabel, cancelLabel = "Cancel" } = confirmation;
  const lineHeight = useScaledLength(typography.body.lineHeight);
  return (
    <>
      {message ? <Typography color="textSecond">{message}</Typography> : null}
      {consequences.length > 0 && (
        <Card>
          {consequences.map((consequence, index) => (
            <View key={index} style={styles.consequence}>
              <View style={{ height: lineHeight }}>
                <View style={[styles.bullet, { backgroundColor: colors.thread }]} />
              </View>
              <Typography style={styles.consequenceText}>{consequence}</Typography>
            </View>
          ))}
        </Card>
      )}
      <View style={styles.buttons}>
        <Button label={confirmLabel} onPress={() => onAnswer(true)} />
        <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: "row", gap: spacing.md },
  bullet: { width: 6, height: 6, marginVertical: "auto", borderRadius: radius.pill },
  consequenceText: { flex: 1 },
  buttons: { gap: spacing.md, marginTop: spacing.xs },
});
