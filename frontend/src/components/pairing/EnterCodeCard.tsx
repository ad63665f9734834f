import { api, ApiError, hasErrorCode, type CalendarDate } from "@moonthread/core/base";
import { inviteCodeSchema, parseInput } from "@moonthread/core/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { useSubmission } from "@/hooks/useSubmission";
import { useToday } from "@/hooks/useToday";
import { spacing } from "@/theme/tokens";

/** Returns the code from a pasted invite message or link, and any other `text` unchanged. */
function extractInviteCode(text: string): string {
  return /\/invite\/(\w+)/.exec(text)?.[1] ?? text;
}

export function EnterCodeCard({ initialCode = "" }: { initialCode?: string }): ReactNode {
  const { client, queryClient } = useAccount();
  const today = useToday(useMe().timeZone);
  const [code, setCode] = useState(initialCode);
  const [startDate, setStartDate] = useState<CalendarDate>();

  const request = useSubmission(async () => {
    try {
      await client.call(api.createPairRequest, { body: { inviteCode: parseInput(inviteCodeSchema, code), startDate } });
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      throw new ApiError("not_found", "That code doesn't match anyone. Check it with your partner.");
    }
    // The form stays in its loading state until the card of the new request replaces it.
    await queryClient.invalidateQueries({ queryKey: queryKeys.pairRequests });
    setCode("");
    refreshQueries(queryClient);
  });

  return (
    <Card style={styles.card}>
      <TextField
        label="Partner's code"
        variant="code"
        placeholder="······"
        value={code}
        onChangeText={(text) => setCode(extractInviteCode(text))}
        error={request.errorMessage}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        style={styles.code}
      />
      <DateField label="Together since" value={startDate ?? today} maxDate={today} onChange={setStartDate} />
      <Button label="Ask to pair" loading={request.isPending} onPress={request.submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  code: { textAlign: "center", paddingVertical: spacing.sm },
});
