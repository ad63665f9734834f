import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { Entrance } from "@/components/ui/motion/Entrance";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { useMe } from "@/hooks/useMe";
import { usePairRequests } from "@/hooks/usePairRequests";
import { navigateToTab } from "@/utils/navigation";

import { EnterCodeCard } from "./EnterCodeCard";
import { InviteCodeCard } from "./InviteCodeCard";
import { PairingAvatars } from "./PairingAvatars";
import { PairRequestCard } from "./PairRequestCard";

export function PairScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const requests = usePairRequests();
  const isPaired = useMe().coupleId !== null;
  useFocusEffect(
    useCallback(() => {
      if (isPaired) navigateToTab("/");
    }, [isPaired]),
  );

  const incomingRequests = requests.filter((request) => request.direction === "incoming");
  const outgoingRequests = requests.filter((request) => request.direction === "outgoing");
  return (
    <Screen header={<ScreenHeader title="Pair with your partner" />}>
      <ScrollBody>
        <PairingAvatars otherUser={requests[0]?.otherUser} />
        {requests.length === 0 && (
          <Typography color="textSecond" centered>
            Send them your code, or enter theirs.
          </Typography>
        )}
        {incomingRequests.map((request) => (
          <PairRequestCard key={request.id} request={request} />
        ))}
        <Entrance>
          <InviteCodeCard />
        </Entrance>
        {outgoingRequests.map((request) => (
          <PairRequestCard key={request.id} request={request} />
        ))}
        {outgoingRequests.length === 0 && (
          <Entrance index={1}>
            <EnterCodeCard key={code} initialCode={code} />
          </Entrance>
        )}
      </ScrollBody>
    </Screen>
  );
}
