import { BlurView } from "expo-blur";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { Entrance } from "@/components/ui/motion/Entrance";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useAccount } from "@/hooks/useAccount";
import { useLayout } from "@/hooks/useLayout";
import { changeMessage } from "@/services/chat/changeMessage";
import { listMessageActions, type MessageAction } from "@/services/chat/messageActions";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

import { MessagePreview } from "./MessagePreview";
import { REACTION_BAR_HEIGHT, ReactionBar } from "./ReactionBar";

const MENU_GAP = 10;

interface Props {
  message: ThreadMessage;
  /** The message's row in the thread. The lifted copy keeps its position when the menu fits there. */
  rowView: View | null | undefined;
  onDismissed(): void;
}

/** Lifts one message above the blurred thread, with its reactions above and its actions below. */
export function MessageMenu({ message, rowView, onDismissed }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const account = useAccount();
  const { isReadOnly } = useThreadContext();
  const [isVisible, setIsVisible] = useState(true);
  const [chosenAction, setChosenAction] = useState<MessageAction>();
  const { stored } = message;
  const actions = listMessageActions(account, message, isReadOnly);
  const canReact = stored && !isReadOnly;

  const [rowTop, setRowTop] = useState(0);
  useLayoutEffect(() => {
    rowView?.measureInWindow((_x, y) => setRowTop(y));
  }, [rowView]);
  const previewOffset = insets.top + spacing.lg + (canReact ? REACTION_BAR_HEIGHT + MENU_GAP : 0);

  function closeMenu(action?: MessageAction): void {
    setChosenAction(action);
    setIsVisible(false);
  }

  function setReaction(messageId: string, emoji: string | null): void {
    playTapHaptic();
    changeMessage(account, { type: "react", messageId, emoji });
    closeMenu();
  }

  // An action can present a sheet, which iOS refuses while this layer is still on screen.
  function handleDismissed(): void {
    onDismissed();
    chosenAction?.onPress();
  }

  return (
    <ModalLayer label="Message options" visible={isVisible} onClose={() => closeMenu()} onDismissed={handleDismissed}>
      <BlurView intensity={30} tint="dark" style={StyleSheet.absoluteFill} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.container,
          isWide && styles.besideRail,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.spacer, { maxHeight: Math.max(0, rowTop - previewOffset) }]} />
        <Entrance style={[styles.menu, message.isOwn && styles.ownMenu]}>
          {canReact && (
            <ReactionBar selectedEmoji={message.ownReaction} onSelect={(emoji) => setReaction(stored.id, emoji)} />
          )}
          <MessagePreview message={message} />
          {actions.length > 0 && (
            <View style={styles.actions}>
              <ListGroup>
                {actions.map((action) => (
                  <ListRow
                    key={action.label}
                    title={action.label}
                    icon={action.icon}
                    destructive={action.destructive}
                    trailing={null}
                    onPress={() => closeMenu(action)}
                  />
                ))}
              </ListGroup>
            </View>
          )}
        </Entrance>
        <Pressable role="button" aria-label="Close" onPress={() => closeMenu()} style={StyleSheet.absoluteFill} />
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center" },
  besideRail: { paddingLeft: layout.railWidth },
  spacer: { flexGrow: 1 },
  menu: {
    zIndex: 1,
    alignItems: "flex-start",
    gap: MENU_GAP,
    width: "100%",
    maxWidth: layout.maxColumnWidth,
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
  ownMenu: { alignItems: "flex-end" },
  actions: { width: 240 },
});
