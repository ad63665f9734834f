import { countDaysTogether, formatDate } from "@moonthread/core/base";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { PairRequestCard } from "@/components/pairing/PairRequestCard";
import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useCouple } from "@/hooks/useCouple";
import { usePairRequests } from "@/hooks/usePairRequests";
import { useToday } from "@/hooks/useToday";

export function HomeScreen(): ReactNode {
  const couple = useCouple();
  const today = useToday(couple?.timeZone);
  const requests = usePairRequests();
  return (
    <Screen isTab>
      <ScrollBody>
        {requests.map((request) => (
          <PairRequestCard key={request.id} request={request} />
        ))}
        {couple ? (
          <FramedCard>
            <Typography variant="eyebrow" color="textSecond">
              Days together
            </Typography>
            <Typography testID="days-together" variant="display">
              {countDaysTogether(couple.startDate, today)}
            </Typography>
            <Typography color="textSecond">Since {formatDate(couple.startDate)}</Typography>
          </FramedCard>
        ) : (
          <Button label="Invite your partner" onPress={() => router.push("/pair")} />
        )}
      </ScrollBody>
    </Screen>
  );
}
