import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { Avatar } from "@/components/ui/Avatar";
import { Touchable } from "@/components/ui/motion/Touchable";
import { usePartnerPresence } from "@/hooks/chat/usePartnerPresence";
import { useCouple } from "@/hooks/useCouple";
import { useMe } from "@/hooks/useMe";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { HeartAvatar } from "./hearts/HeartAvatar";

const AVATAR_SIZE = 48;

/** Home's two avatars. The thread between them is loose while unpaired, and glows while the partner is here. */
export function CoupleThread(): ReactNode {
  const { colors } = useTheme();
  const me = useMe();
  const couple = useCouple();
  const { isOnline } = usePartnerPresence();
  const pairedState = isOnline ? "glowing" : "tied";
  return (
    <View style={styles.row}>
      <Avatar user={me} tone="me" size={AVATAR_SIZE} />
      <ThreadKnot width={104} state={couple === null ? "loose" : pairedState} />
      {couple && <HeartAvatar partner={couple.partner} size={AVATAR_SIZE} isOnline={isOnline} />}
      {couple === undefined && <View style={[styles.circle, { backgroundColor: colors.border }]} />}
      {couple === null && (
        <Touchable
          aria-label="Add your partner"
          onPress={() => router.push("/pair")}
          style={[styles.circle, styles.vacant, { borderColor: colors.outline }]}
        >
          <Plus size={20} color={colors.textSecond} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  circle: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radius.pill },
  vacant: { alignItems: "center", justifyContent: "center", borderWidth: 1.5, borderStyle: "dashed" },
});
