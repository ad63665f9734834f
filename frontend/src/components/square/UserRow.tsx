import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";

import { PersonAvatar } from "./PersonAvatar";

const MIN_IDENTITY_WIDTH = 150;

interface Props {
  user: UserSummary;
  detail: string;
  onPress?(): void;
  /** A button, which wraps to its own line when the text needs the room. */
  children?: ReactNode;
}

export function UserRow({ user, detail, onPress, children }: Props): ReactNode {
  const identityStyle = [styles.identity, { flexBasis: useScaledLength(MIN_IDENTITY_WIDTH) }];
  const identity = (
    <>
      <PersonAvatar user={user} size={44} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong">{user.nickname}</Typography>
        <Typography variant="caption" color="textSecond">
          {detail}
        </Typography>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable role="link" feedback="fade" onPress={() => onPress()} style={identityStyle}>
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.md,
  },
  identity: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    maxWidth: "100%",
  },
  texts: { flex: 1 },
});
