import { isCalendarDate } from "@moonthread/core/base";
import { isUuid } from "@moonthread/core/contract";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import type { HistoryTarget } from "@/services/chat/MessageHistory";

type TargetParams = { messageId?: string; date?: string };

/** Follows `/chat?messageId=` and `/chat?date=`, then clears the parameter so that the same link works again. */
export function useRouteTarget(loadTarget: (target: HistoryTarget) => void): void {
  const { messageId, date } = useLocalSearchParams<TargetParams>();
  const navigation = useNavigation<{ setParams(params: TargetParams): void }>();
  useEffect(() => {
    if (messageId && isUuid(messageId)) loadTarget({ aroundId: messageId });
    else if (date && isCalendarDate(date)) loadTarget({ date });
    else return;
    navigation.setParams({ messageId: undefined, date: undefined });
  }, [messageId, date, navigation, loadTarget]);
}
