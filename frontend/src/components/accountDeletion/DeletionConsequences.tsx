import { RETENTION_DAYS } from "@moonthread/core/base";
import HeartOff from "lucide-react-native/icons/heart-off";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useClosedChats } from "@/hooks/chat/useClosedChats";
import { useCouple } from "@/hooks/useCouple";

export function DeletionConsequences(): ReactNode {
  const partnerName = useCouple()?.partner.nickname;
  const hasClosedChats = useClosedChats().length > 0;
  return (
    <ListGroup title="What happens">
      <ListRow
        icon={Trash}
        title="What's yours is erased"
        detail="Profile, memories, anniversaries, albums, files, comments, likes and assistant history. There is no undo."
      />
      {partnerName !== undefined && (
        <ListRow
          icon={HeartOff}
          title={`You and ${partnerName} are unpaired`}
          detail={`${partnerName} is told, and keeps your chat and its files for ${RETENTION_DAYS} days.`}
        />
      )}
      {hasClosedChats && (
        <ListRow
          icon={MessageCircle}
          title="Closed chats run their course"
          detail="The other person can read them until their days are up."
        />
      )}
      <ListRow
        icon={Images}
        title="Others keep their own photos"
        detail="What they added to your albums moves to albums of their own."
      />
    </ListGroup>
  );
}
