import type { ReminderSettings } from "@moonthread/core/base";
import { router } from "expo-router";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useAlertPermission } from "@/hooks/notifications/useAlertPermission";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { changeReminder } from "@/services/anniversaries/anniversaryActions";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";

import { ComingYears } from "./ComingYears";
import { CountdownCard } from "./CountdownCard";
import { ReminderFields } from "./ReminderFields";
import { UnsentNotice } from "./UnsentNotice";

export function AnniversaryDetail({ anniversary }: { anniversary: LocalAnniversary }): ReactNode {
  const account = useAccount();
  const partnerName = useCouple()?.partner.nickname ?? "your partner";
  const { requestPermission } = useAlertPermission();
  // The assistant reads the anniversary from the server.
  const canPlan = anniversary.daysLeft >= 0 && anniversary.id !== anniversary.clientId;

  function handleReminderChange(changes: Partial<ReminderSettings>): void {
    changeReminder(account, anniversary, changes);
    if (changes.remind !== false) requestPermission();
  }

  return (
    <>
      <CountdownCard anniversary={anniversary} eyebrow={`Added by ${anniversary.canEdit ? "you" : partnerName}`} />
      <UnsentNotice anniversary={anniversary} />
      {canPlan && (
        <Button
          label="Help me plan this"
          icon={WandSparkles}
          onPress={() => router.push(`/assistant?anniversaryId=${anniversary.id}`)}
        />
      )}
      {anniversary.daysLeft >= 0 && <ReminderFields value={anniversary} onChange={handleReminderChange} />}
      {anniversary.repeatYearly && <ComingYears anniversary={anniversary} />}
    </>
  );
}
