import { Fragment, useImperativeHandle } from "react";
import { ScrollView } from "react-native";

/** Renders every row of a LegendList. */
export function UnvirtualizedList({ ref, data, keyExtractor, renderItem, extraData, ...props }) {
  useImperativeHandle(ref, () => ({ scrollToEnd: jest.fn(), scrollToIndex: jest.fn(), scrollToOffset: jest.fn() }), []);
  return (
    <ScrollView>
      {props.ListHeaderComponent}
      {data.length === 0 && props.ListEmptyComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index, extraData, data })}</Fragment>
      ))}
      {props.ListFooterComponent}
    </ScrollView>
  );
}
