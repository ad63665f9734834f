import { api, formatDate, type PairRequest } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { refreshQueries } from "@/api/refreshQueries";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { sendCoupleChange } from "@/services/account/coupleChange";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";

/** An incoming request to accept or decline, or an outgoing one to cancel. */
export function PairRequestCard({ request }: { request: PairRequest }): ReactNode {
  const account = useAccount();
  const { client, queryClient } = account;
  const { id, otherUser, previousStartDate } = request;
  const [usesPreviousDate, setUsesPreviousDate] = useState(false);
  const startDate = usesPreviousDate && previousStartDate ? previousStartDate : request.startDate;
  const isIncoming = request.direction === "incoming";

  const callbacks = { onError: showErrorToast, onSettled: (): void => refreshQueries(queryClient) };
  const acceptance = useMutation({
    mutationFn: () =>
      sendCoupleChange(account, () => client.call(api.acceptPairRequest, { params: { id }, body: { startDate } })),
    ...callbacks,
  });
  const deletion = useMutation({
    mutationFn: () => client.call(api.deletePairRequest, { params: { id } }),
    ...callbacks,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar user={otherUser} tone="partner" size={52} />
        <View style={styles.texts}>
          <Typography variant="bodyStrong">
            {isIncoming
              ? `${otherUser.nickname} wants to pair with you`
              : `Waiting for ${otherUser.nickname} to accept`}
          </Typography>
          <Typography variant="small" color="textSecond">
            Together since {formatDate(startDate)}
          </Typography>
        </View>
      </View>
      {isIncoming && previousStartDate && previousStartDate !== request.startDate && (
        <View role="radiogroup" aria-label="Start date" style={styles.actions}>
          <Chip label="Start afresh" selected={!usesPreviousDate} onPress={() => setUsesPreviousDate(false)} />
          <Chip
            label={`Keep ${formatDate(previousStartDate)}`}
            selected={usesPreviousDate}
            onPress={() => setUsesPreviousDate(true)}
          />
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label={isIncoming ? "Decline" : "Cancel request"}
          variant="outlined"
          compact
          loading={deletion.isPending || deletion.isSuccess}
          onPress={deletion.mutate}
          style={styles.action}
        />
        {isIncoming && (
          <Button
            label="Accept"
            compact
            loading={acceptance.isPending || acceptance.isSuccess}
            onPress={acceptance.mutate}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  person: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
