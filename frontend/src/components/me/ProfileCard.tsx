import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { useMe } from "@/hooks/useMe";
import { spacing } from "@/theme/tokens";

export function ProfileCard(): ReactNode {
  const me = useMe();
  return (
    <FramedCard plain style={styles.card}>
      <View style={styles.person}>
        <Avatar user={me} tone="me" size={68} />
        <View style={styles.names}>
          <Typography variant="serifTitle">{me.nickname}</Typography>
          {me.email && (
            <Typography variant="small" color="textSecond" numberOfLines={1}>
              {me.email}
            </Typography>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Edit profile"
          variant="outlined"
          compact
          onPress={() => router.push("/me/profile")}
          style={styles.action}
        />
        <Button
          label="Public profile"
          variant="outlined"
          compact
          onPress={() => router.push(`/users/${me.id}`)}
          style={styles.action}
        />
      </View>
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  person: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
