import type { AssistantMode } from "@moonthread/core/base";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { Card } from "@/components/ui/Card";
import { Entrance } from "@/components/ui/motion/Entrance";
import { Typography } from "@/components/ui/Typography";
import type { OpenConversation } from "@/services/assistant/assistantState";
import { MODE_INTRODUCTIONS, PLANNING_INTRODUCTION } from "@/services/assistant/introductions";
import { spacing } from "@/theme/tokens";

import { CheckInCard } from "./CheckInCard";
import { ModeChips } from "./ModeChips";
import { RoleField } from "./RoleField";
import { SuggestionButton } from "./SuggestionButton";

interface Props {
  conversation: OpenConversation;
  roleError: string | undefined;
  onModeChange(mode: AssistantMode): void;
  onAsk(text: string): void;
}

/** The body of a conversation that has no messages yet. */
export function ConversationIntro({ conversation, roleError, onModeChange, onAsk }: Props): ReactNode {
  const { mode, anniversaryId } = conversation;
  const { title, message, openers } = anniversaryId ? PLANNING_INTRODUCTION : MODE_INTRODUCTIONS[mode];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!anniversaryId && <ModeChips mode={mode} wraps onChange={onModeChange} />}
      <Entrance key={mode}>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <MoonAndStars size={52} />
            <Typography role="heading" aria-level={2} variant="serifTitle" centered>
              {title}
            </Typography>
            <Typography variant="small" color="textSecond" centered>
              {message}
            </Typography>
          </View>
          {mode === "roleplay" && <RoleField conversation={conversation} error={roleError} />}
          <View style={styles.openers}>
            {openers.map((opener) => (
              <SuggestionButton key={opener} text={opener} icon={ArrowUp} onPress={() => onAsk(opener)} />
            ))}
          </View>
        </Card>
      </Entrance>
      {mode === "advice" && !anniversaryId && (
        <Entrance index={1}>
          <CheckInCard onSubmit={onAsk} />
        </Entrance>
      )}
      <Typography variant="caption" color="textQuiet" centered style={styles.footnote}>
        {
          "Your partner can't see this. The assistant is an AI: it can be wrong, and it can't read your chat or memories."
        }
      </Typography>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  card: { gap: spacing.page },
  heading: { alignItems: "center", gap: spacing.xs },
  openers: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
