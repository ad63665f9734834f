import { formatInstant, type Profile } from "@moonthread/core/base";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FramedCard } from "@/components/ui/FramedCard";
import { Typography } from "@/components/ui/Typography";
import { useFollow } from "@/hooks/square/useFollow";
import { useQueuedBlocks } from "@/hooks/square/useQueuedBlocks";
import { useAccount } from "@/hooks/useAccount";
import { describeRelation } from "@/services/square/describePerson";
import { spacing } from "@/theme/tokens";

import { FollowButton } from "./FollowButton";
import { PersonAvatar } from "./PersonAvatar";
import { ProfileStatistic } from "./ProfileStatistic";

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { userId } = useAccount();
  const { isFollowed } = useFollow(profile, profile.isFollowed);
  const isBlockQueued = useQueuedBlocks().get(profile.id)?.isBlocked;
  const followerCount = profile.followerCount + Number(isFollowed) - Number(profile.isFollowed);
  const details = [describeRelation(profile), `Joined ${formatInstant(profile.createdAt, "MMMM YYYY")}`];

  function renderAction(): ReactNode {
    if (profile.id === userId)
      return <Button label="Edit profile" variant="outlined" compact onPress={() => router.push("/me/profile")} />;
    if (!isBlockQueued) return <FollowButton person={profile} />;
    return (
      <Typography role="status" variant="smallStrong" color="accent" centered>
        {"Your block isn't in effect yet. It's waiting to be sent."}
      </Typography>
    );
  }

  return (
    <FramedCard style={styles.card}>
      <View style={styles.identity}>
        <PersonAvatar user={profile} size={84} />
        <Typography role="heading" aria-level={2} variant="serifTitle" centered style={styles.nickname}>
          {profile.nickname}
        </Typography>
        <Typography variant="small" color="textSecond" centered>
          {details.filter(Boolean).join(" · ")}
        </Typography>
      </View>
      <View style={styles.statistics}>
        <ProfileStatistic count={profile.memoryCount} label={profile.memoryCount === 1 ? "memory" : "memories"} />
        <ProfileStatistic
          count={followerCount}
          label={followerCount === 1 ? "follower" : "followers"}
          onPress={() => router.push(`/users/${profile.id}/followers`)}
        />
        <ProfileStatistic
          count={profile.followingCount}
          label="following"
          onPress={() => router.push(`/users/${profile.id}/following`)}
        />
      </View>
      {renderAction()}
    </FramedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginBottom: spacing.md },
  identity: { alignItems: "center" },
  nickname: { maxWidth: "100%", marginTop: spacing.sm },
  statistics: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
});
