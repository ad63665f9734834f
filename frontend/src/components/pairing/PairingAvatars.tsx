import type { UserSummary } from "@moonthread/core/base";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadKnot } from "@/components/brand/ThreadKnot";
import { Avatar } from "@/components/ui/Avatar";
import { useMe } from "@/hooks/useMe";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const AVATAR_SIZE = 64;

/** The user's avatar beside that of `otherUser`, or beside a placeholder while there is no pair request. */
export function PairingAvatars({ otherUser }: { otherUser?: UserSummary }): ReactNode {
  const { colors } = useTheme();
  const me = useMe();
  return (
    <View aria-hidden style={styles.row}>
      <Avatar user={me} tone="me" size={AVATAR_SIZE} />
      <ThreadKnot width={128} state="loose" />
      {otherUser ? (
        <Avatar user={otherUser} tone="partner" size={AVATAR_SIZE} />
      ) : (
        <View style={[styles.placeholder, { borderColor: colors.outline }]}>
          <UserRound size={26} strokeWidth={1.5} color={colors.textSecond} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
