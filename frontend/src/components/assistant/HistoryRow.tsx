import type { AiConversation } from "@moonthread/core/base";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/useAccount";
import { openConversation } from "@/services/assistant/assistantState";
import { deleteConversation } from "@/services/assistant/historyActions";
import { MODE_ICONS, MODE_LABELS } from "@/services/assistant/modes";
import { showErrorToast } from "@/services/toasts";
import { formatTimeAgo } from "@/utils/format";

export function HistoryRow({ conversation }: { conversation: AiConversation }): ReactNode {
  const account = useAccount();
  const { mode, roleName, title, updatedAt } = conversation;

  function resumeConversation(): void {
    openConversation(account, { ...conversation, isStored: true });
    router.dismissTo("/assistant");
  }

  return (
    <ListGroup>
      <ListRow
        icon={MODE_ICONS[mode]}
        title={title}
        detail={[MODE_LABELS[mode], roleName, formatTimeAgo(updatedAt)].filter(Boolean).join(" · ")}
        onPress={resumeConversation}
        trailing={
          <IconButton
            icon={Trash}
            label={`Delete: ${title}`}
            onPress={() => void deleteConversation(account, conversation).catch(showErrorToast)}
          />
        }
      />
    </ListGroup>
  );
}
