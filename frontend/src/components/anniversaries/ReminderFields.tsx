import { REMINDER_LEAD_DAYS, type ReminderLeadDays, type ReminderSettings } from "@moonthread/core/base";
import Bell from "lucide-react-native/icons/bell";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAlertPermission } from "@/hooks/notifications/useAlertPermission";
import { useNotificationSettings } from "@/hooks/notifications/useNotificationSettings";
import { chooseOption } from "@/services/dialogs";
import { formatCount } from "@/utils/format";

function formatLeadDays(dayCount: ReminderLeadDays | null): string {
  return dayCount ? `${formatCount(dayCount, "day")} before` : "None";
}

export function ReminderFields({
  value,
  onChange,
}: {
  value: ReminderSettings;
  onChange(changes: Partial<ReminderSettings>): void;
}): ReactNode {
  const { permission } = useAlertPermission();
  const isMuted = useNotificationSettings().query.data?.reminders === false;
  const isInAppOnly = value.remind && (isMuted || permission === "denied");

  async function chooseLeadDays(): Promise<void> {
    const options = [null, ...REMINDER_LEAD_DAYS].map((dayCount) => ({
      value: dayCount,
      title: formatLeadDays(dayCount),
      icon: dayCount === value.remindDaysBefore ? CircleCheck : Circle,
    }));
    const remindDaysBefore = await chooseOption("Early reminder", options);
    if (remindDaysBefore !== undefined) onChange({ remindDaysBefore });
  }

  return (
    <ListGroup
      title="Your reminder"
      footnote={isInAppOnly ? "Alerts are off, so reminders show in the app only." : undefined}
    >
      <SwitchRow
        icon={Bell}
        title="Remind me"
        detail="At 9 am on the day"
        value={value.remind}
        onChange={(remind) => onChange({ remind })}
      />
      {value.remind && (
        <ListRow
          icon={BellPlus}
          title="Early reminder"
          detail={formatLeadDays(value.remindDaysBefore)}
          onPress={chooseLeadDays}
        />
      )}
    </ListGroup>
  );
}
