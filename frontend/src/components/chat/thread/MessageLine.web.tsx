import Ellipsis from "lucide-react-native/icons/ellipsis";
import Reply from "lucide-react-native/icons/reply";
import { useRef, useState, type MouseEvent, type ReactNode, type TouchEvent } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useLayout } from "@/hooks/useLayout";

import { LONG_PRESS_MS } from "./messageGestureConfig";
import type { MessageLineProps } from "./MessageLineProps";

/** On a touch screen, a long press would select a word as well as open the menu. */
const isTouchScreen = window.matchMedia("(pointer: coarse)").matches;

/** A bubble, the buttons that hover or keyboard focus reveals beside it, and its right-click menu. */
export function MessageLine({ isOwn, menuLabel, onOpenMenu, onReply, children }: MessageLineProps): ReactNode {
  const { isWide } = useLayout();
  const [isHovered, setIsHovered] = useState(false);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const pressStartMs = useRef(0);
  const flexDirection = isOwn ? "row-reverse" : "row";

  function handleContextMenu(event: MouseEvent): void {
    // Links and selected text keep the browser's own menu.
    if ((event.target as Element).closest("a") || window.getSelection()?.isCollapsed === false) return;
    event.preventDefault();
    onOpenMenu();
  }

  function handleTouchEnd(event: TouchEvent): void {
    // Lifting the finger after a long press would click the menu item that has opened under it.
    if (event.cancelable && performance.now() - pressStartMs.current >= LONG_PRESS_MS) event.preventDefault();
  }

  return (
    <div
      onTouchStart={(event) => (pressStartMs.current = event.timeStamp)}
      onTouchEnd={handleTouchEnd}
      onPointerEnter={(event) => setIsHovered(event.pointerType === "mouse")}
      onPointerLeave={() => setIsHovered(false)}
      onFocus={(event) => setHasKeyboardFocus(event.target.matches(":focus-visible"))}
      onBlur={() => setHasKeyboardFocus(false)}
      // A pressable bubble stops this event before it bubbles.
      onContextMenuCapture={handleContextMenu}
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
