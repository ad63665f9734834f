import { useEffect, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Ground } from "@/components/ui/Ground";
import { Entrance } from "@/components/ui/motion/Entrance";
import { Overlay } from "@/components/ui/Overlay";
import { Typography } from "@/components/ui/Typography";
import { useCouple } from "@/hooks/useCouple";
import { useMe } from "@/hooks/useMe";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/format";
import { playSuccessHaptic } from "@/utils/haptics";

/** Ties the knot on screen when this device learns of a new couple. */
export function PairingCelebration(): ReactNode {
  const me = useMe();
  const couple = useCouple();
  const [acknowledgedCoupleId, setAcknowledgedCoupleId] = useState(me.coupleId);
  const isVisible = Boolean(couple) && couple?.id !== acknowledgedCoupleId;
  useEffect(() => {
    if (isVisible) playSuccessHaptic();
  }, [isVisible]);

  if (!couple) return null;
  const close = (): void => setAcknowledgedCoupleId(couple.id);
  return (
    <Overlay label="You're paired" visible={isVisible} onClose={close}>
      <Ground style={styles.ground}>
        <ScrollView contentContainerStyle={styles.content}>
          <Entrance>
            <MoonAndStars size={96} />
          </Entrance>
          <View style={styles.couple}>
            <Avatar user={me} tone="me" size={72} />
            <ThreadKnot width={136} state="tying" />
            <Avatar user={couple.partner} tone="partner" size={72} />
          </View>
          <Entrance index={6} style={styles.texts}>
            <Typography role="heading" variant="serifTitle" centered>
              The thread is tied
            </Typography>
            <Typography color="textSecond" centered>
              Today is day {formatNumber(couple.daysTogether)} for you and {couple.partner.nickname}.
            </Typography>
          </Entrance>
          <Button label="Begin our story" onPress={close} />
        </ScrollView>
      </Ground>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxl, padding: spacing.page },
  couple: { flexDirection: "row", alignItems: "center" },
  texts: { gap: spacing.sm, maxWidth: "100%" },
});
