import { useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMarkTargetRead } from "@/hooks/notifications/useMarkTargetRead";
import { useProfile } from "@/hooks/square/useProfile";
import { useAccount } from "@/hooks/useAccount";
import { openProfileMenu } from "@/services/square/profileMenu";
import { navigateBack } from "@/utils/navigation";

import { ProfileContent } from "./ProfileContent";

export function UserProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  useMarkTargetRead(id);
  const account = useAccount();
  const query = useProfile(id);
  const profile = query.data;
  const isOwn = id === account.userId;
  const header = (
    <ScreenHeader title={isOwn ? "Your public profile" : "Profile"} onLeadingPress={() => navigateBack("/square")}>
      {profile && !isOwn && (
        <IconButton icon={Ellipsis} label="Block or report" onPress={() => void openProfileMenu(account, profile)} />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {profile ? (
        <ProfileContent profile={profile} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<Skeleton blockCount={2} blockHeight={310} />} />
        </ScrollBody>
      )}
    </Screen>
  );
}
