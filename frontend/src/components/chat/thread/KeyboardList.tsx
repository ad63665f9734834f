import { KeyboardAwareLegendList } from "@legendapp/list/keyboard";
import type { LegendListProps, LegendListRef } from "@legendapp/list/react-native";
import type { ReactNode, Ref } from "react";
import { Platform } from "react-native";

import { useKeyboardOffset } from "@/hooks/chat/useKeyboardOffset";

type Props<Row> = Omit<LegendListProps<Row>, "refScrollView" | "contentInsetEndAdjustment" | "children"> & {
  ref: Ref<LegendListRef>;
  data: Row[];
  renderItem: NonNullable<LegendListProps<Row>["renderItem"]>;
};

/** A list whose content rises with the keyboard. */
export function KeyboardList<Row>(props: Props<Row>): ReactNode {
  return (
    <KeyboardAwareLegendList
      {...props}
      keyboardOffset={useKeyboardOffset()}
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
      keyboardShouldPersistTaps="handled"
    />
  );
}
