import { api, countDaysTogether, type CalendarDate, type Couple, type RouteBody } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { FramedCard } from "@/components/ui/FramedCard";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { useToday } from "@/hooks/useToday";
import { showErrorToast, showToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

/** "America/New_York" becomes "New York time". */
function formatTimeZone(timeZone: string): string {
  if (timeZone === "UTC") return "Universal time";
  return `${timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}

export function CoupleSettings({ couple }: { couple: Couple }): ReactNode {
  const { client, queryClient } = useAccount();
  const me = useMe();
  const today = useToday(couple.timeZone);
  const [pickedDate, setPickedDate] = useState<CalendarDate>();
  const startDate = pickedDate ?? couple.startDate;
  const update = useMutation({
    mutationFn: (changes: RouteBody<typeof api.updateCouple>) =>
      client.call(api.updateCouple, { body: { coupleId: couple.id, ...changes } }),
    onSuccess(updatedCouple, changes) {
      queryClient.setQueryData(queryKeys.couple, updatedCouple);
      if (changes.startDate) setPickedDate(undefined);
      showToast("Saved for both of you", { tone: "success" });
    },
    onError: showErrorToast,
  });

  return (
    <>
      <FramedCard plain style={styles.summary}>
        <View style={styles.avatars}>
          <Avatar user={me} tone="me" size={56} />
          <ThreadKnot width={112} />
          <Avatar user={couple.partner} tone="partner" size={56} />
        </View>
        <Typography variant="serifTitle" centered>
          {formatCount(countDaysTogether(couple.startDate, today), "day")} together
        </Typography>
      </FramedCard>
      <DateField label="Together since" value={startDate} maxDate={today} onChange={setPickedDate} />
      {startDate !== couple.startDate && (
        <Button label="Save start date" loading={update.isPending} onPress={() => update.mutate({ startDate })} />
      )}
      <ListGroup
        title="Time zone"
        footnote="You both see the same day count. Either of you can switch it to where you are."
      >
        <ListRow
          icon={Clock}
          title={formatTimeZone(couple.timeZone)}
          detail="A new day together starts at midnight there."
        />
        {me.timeZone !== couple.timeZone && (
          <ListRow
            title={`Switch to ${formatTimeZone(me.timeZone)}`}
            disabled={update.isPending}
            onPress={() => update.mutate({ timeZone: me.timeZone })}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  avatars: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
