import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  columnCount: number;
  gap: number;
  children: ReactNode;
}

/** One row of a grid. A short last row keeps its cells' width. */
export function TileRow({ columnCount, gap, children }: Props): ReactNode {
  const cells = Children.toArray(children) as ReactElement[];
  return (
    <View style={[styles.row, { gap }]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={cells[index]?.key ?? index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
