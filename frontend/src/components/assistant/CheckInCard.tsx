import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Typography } from "@/components/ui/Typography";
import { CHECK_IN_STEPS, formatCheckIn } from "@/services/assistant/checkIn";
import { spacing } from "@/theme/tokens";

import { QuestionBubble } from "./QuestionBubble";

/** Opens the guided check-in, and passes its summary to `onSubmit`. */
export function CheckInCard({ onSubmit }: { onSubmit(text: string): void }): ReactNode {
  const [sheetState, setSheetState] = useState<"closed" | "open" | "submitted">("closed");
  const [answers, setAnswers] = useState<string[]>([]);
  const step = CHECK_IN_STEPS[answers.length];

  // Submitting unmounts this card, so it waits until the sheet has closed.
  function handleDismissed(): void {
    if (sheetState === "submitted") onSubmit(formatCheckIn(answers));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={HeartPulse}
          title="Check in on the two of you"
          detail="Three questions, one minute"
          onPress={() => setSheetState("open")}
        />
      </ListGroup>
      <Sheet
        title="Check-in"
        visible={sheetState === "open"}
        onClose={() => setSheetState("closed")}
        onDismissed={handleDismissed}
      >
        <View aria-live="polite" style={styles.group}>
          <Typography variant="eyebrow" color="textSecond">
            {step ? `Question ${answers.length + 1} of ${CHECK_IN_STEPS.length}` : "All done"}
          </Typography>
          <Typography variant="serifTitle">{step?.question ?? "Does this sound right?"}</Typography>
        </View>
        {step ? (
          <ListGroup>
            {step.answers.map((answer) => (
              <ListRow key={answer} title={answer} onPress={() => setAnswers([...answers, answer])} />
            ))}
          </ListGroup>
        ) : (
          <>
            <QuestionBubble text={formatCheckIn(answers)} />
            <Button label="Ask the assistant" onPress={() => setSheetState("submitted")} />
          </>
        )}
        {answers.length > 0 && (
          <Button label="Previous question" variant="plain" compact onPress={() => setAnswers(answers.slice(0, -1))} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
