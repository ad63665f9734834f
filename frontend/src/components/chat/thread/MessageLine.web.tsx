import Ellipsis from "lucide-react-native/icons/ellipsis";
import Reply from "lucide-react-native/icons/reply";
import { useState, type MouseEvent, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useLayout } from "@/hooks/useLayout";

import type { MessageLineProps } from "./MessageLineProps";

/** On a touch screen, a long press would select a word as well as open the menu. */
const isTouchScreen = window.matchMedia("(pointer: coarse)").matches;

/** A bubble, the buttons that hover or keyboard focus reveals beside it, and its right-click menu. */
export function MessageLine({ isOwn, menuLabel, onOpenMenu, onReply, children }: MessageLineProps): ReactNode {
  const { isWide } = useLayout();
  const [isHovered, setIsHovered] = useState(false);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const flexDirection = isOwn ? "row-reverse" : "row";

  function handleContextMenu(event: MouseEvent): void {
    // Links and selected text keep the browser's own menu.
    if ((event.target as Element).closest("a") || window.getSelection()?.isCollapsed === false) return;
    event.preventDefault();
    onOpenMenu();
  }

  return (
    <div
      onPointerEnter={(event) => setIsHovered(event.pointerType === "mouse")}
      onPointerLeave={() => setIsHovered(false)}
      onFocus={(event) => setHasKeyboardFocus(event.target.matches(":focus-visible"))}
      onBlur={() => setHasKeyboardFocus(false)}
      onContextMenu={handleContextMenu}
      style={{
        display: "flex",
        flexDirection,
        alignItems: "center",
        WebkitUserSelect: isTouchScreen ? "none" : "auto",
      }}
    >
      {children}
      <View style={[styles.buttons, { flexDirection, opacity: isHovered || hasKeyboardFocus ? 1 : 0 }]}>
        <IconButton icon={Ellipsis} label={menuLabel} onPress={onOpenMenu} />
        {isWide && isHovered && onReply && <IconButton icon={Reply} label="Reply" onPress={onReply} />}
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  // The buttons are taller than a one-line bubble, and must not stretch its row.
  buttons: { height: 0, alignItems: "center" },
});
