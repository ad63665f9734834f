import { MINUTE_MS, type UserSummary } from "@moonthread/core/base";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Search from "lucide-react-native/icons/search";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { usePartnerPresence } from "@/hooks/chat/usePartnerPresence";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatPresence } from "@/services/chat/chatFormat";
import { layout, MAX_LABEL_SCALE, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { HeartAvatar } from "./hearts/HeartAvatar";

/** The current time, updated at the start of each minute. */
function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}

export function ChatHeader({ partner }: { partner: UserSummary }): ReactNode {
  const { colors } = useTheme();
  // The Offline banner takes the place of the border.
  const borderBottomColor = useIsOffline() ? "transparent" : colors.border;
  const presence = usePartnerPresence();
  const presenceText = formatPresence(presence, partner.nickname, useCurrentMinute());
  return (
    <View style={[styles.header, { borderBottomColor }]}>
      <HeartAvatar partner={partner} size={layout.minTargetSize} isOnline={presence.isOnline} />
      <View style={styles.titles}>
        <Typography role="heading" variant="heading" numberOfLines={1} style={styles.name}>
          {partner.nickname}
        </Typography>
        {presenceText !== "" && (
          <Typography variant="caption" color="textSecond" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {presenceText}
          </Typography>
        )}
      </View>
      <IconButton icon={Search} label="Search the chat" onPress={() => router.push("/chat/search")} />
      <IconButton icon={Images} label="Photos and videos" onPress={() => router.push("/chat/media")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, marginLeft: spacing.md },
  name: { textAlign: "left" },
});
