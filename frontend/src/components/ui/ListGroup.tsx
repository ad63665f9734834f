import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/useTheme";

import { Card } from "./Card";
import { Field } from "./Field";
import { Typography } from "./Typography";

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footnote, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Field label={title}>
      <Card style={styles.card}>
        {(Children.toArray(children) as ReactElement[]).map((row, index) => (
          <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Typography variant="caption" color="textSecond">
          {footnote}
        </Typography>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
});
