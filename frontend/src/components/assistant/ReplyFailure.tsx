import CloudMoon from "lucide-react-native/icons/cloud-moon";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { NoticeBox } from "@/components/ui/NoticeBox";
import type { ConversationView } from "@/hooks/assistant/useConversation";

interface Props {
  view: ConversationView;
  onRetry(): void;
}

/** Says why the last question has no reply. It renders nothing when it has one. */
export function ReplyFailure({ view: { messages, phase, errorMessage }, onRetry }: Props): ReactNode {
  const isUnanswered = messages.at(-1)?.role === "user";
  if (phase !== "idle" || (!isUnanswered && !errorMessage)) return null;
  return (
    <NoticeBox icon={CloudMoon} title={errorMessage ?? "Your last message has no reply yet."}>
      {isUnanswered && <Button label="Try again" icon={RotateCcw} variant="outlined" compact onPress={onRetry} />}
    </NoticeBox>
  );
}
