import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PairRequestCard } from "@/components/pairing/PairRequestCard";
import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { usePairRequests } from "@/hooks/usePairRequests";
import { spacing } from "@/theme/tokens";

/** The top of Home while unpaired: pending requests, or else an invitation to pair. */
export function PairingInvitation(): ReactNode {
  const requests = usePairRequests();
  if (requests.length > 0) {
    return (
      <View style={styles.requests}>
        {requests.map((request) => (
          <PairRequestCard key={request.id} request={request} />
        ))}
      </View>
    );
  }
  return (
    <FramedCard style={styles.card}>
      <Typography role="heading" aria-level={1} variant="serifTitle" style={styles.title}>
        A thread for two
      </Typography>
      <Typography variant="small" color="textSecond" style={styles.title}>
        Pair up to count your days, chat and share what you choose.
      </Typography>
      <Button label="Share or enter a code" compact onPress={() => router.push("/pair")} style={styles.action} />
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  requests: { gap: spacing.md },
  card: { gap: spacing.xs },
  // Clears the moon in the card's corner.
  title: { marginRight: 56 },
  action: { alignSelf: "flex-start", marginTop: spacing.sm },
});
