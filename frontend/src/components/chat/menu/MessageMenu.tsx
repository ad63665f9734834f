import { BlurView } from "expo-blur";
import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { Entrance } from "@/components/ui/motion/Entrance";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { useAccount } from "@/hooks/useAccount";
import { changeMessage } from "@/services/chat/changeMessage";
import { listMessageActions, type MessageAction } from "@/services/chat/messageActions";
import type { ThreadMessage } from "@/services/chat/threadMessages";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { playTapHaptic } from "@/utils/haptics";

import { MessagePreview } from "./MessagePreview";
import { ReactionBar } from "./ReactionBar";

/** Lifts one message above the blurred thread, with its reactions above and its actions below. */
export function MessageMenu({ message, onDismissed }: { message: ThreadMessage; onDismissed(): void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const { isReadOnly } = useThreadContext();
  const [isVisible, setIsVisible] = useState(true);
  const [chosenAction, setChosenAction] = useState<MessageAction>();
  const { stored } = message;
  const actions = listMessageActions(account, message, isReadOnly);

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
        contentContainerStyle={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Entrance style={[styles.menu, message.isOwn && styles.ownMenu]}>
          {stored && !isReadOnly && (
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
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  menu: {
    zIndex: 1,
    alignItems: "flex-start",
    gap: 10,
    width: "100%",
    maxWidth: 420,
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
  ownMenu: { alignItems: "flex-end" },
  actions: { width: 240 },
});
