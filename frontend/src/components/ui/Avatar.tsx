import { getFirstCharacter, type UserSummary } from "@moonthread/core/base";
import { Image } from "expo-image";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { fonts, radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  user: UserSummary;
  size?: number;
  /** The couple's two colours; anyone else gets a colour derived from their id. */
  tone?: "me" | "partner";
}

/** Decorative: the name belongs in nearby text or in the enclosing control's label. */
export function Avatar({ user, size = 40, tone }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[tone] : colors.people[parseInt(user.id.slice(-4), 16) % colors.people.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {user.nickname ? (
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fonts.bold, fontSize: size * 0.42, color: colors.onButton }}
        >
          {getFirstCharacter(user.nickname.toUpperCase())}
        </Text>
      ) : (
        <UserRound size={size * 0.46} strokeWidth={1.5} color={colors.onButton} />
      )}
      {user.avatarUrl && user.avatarKey && (
        <Image
          alt=""
          source={{ uri: user.avatarUrl, cacheKey: user.avatarKey }}
          recyclingKey={user.avatarKey}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
