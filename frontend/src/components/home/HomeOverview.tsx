import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import ListChecks from "lucide-react-native/icons/list-checks";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UpcomingAnniversaries } from "@/components/anniversaries/UpcomingAnniversaries";
import { IconButton } from "@/components/ui/IconButton";
import { Entrance } from "@/components/ui/motion/Entrance";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useCouple } from "@/hooks/useCouple";
import { chooseOption } from "@/services/dialogs";
import { spacing } from "@/theme/tokens";

import { DaysTogetherCard } from "./DaysTogetherCard";
import { OnThisDay } from "./OnThisDay";
import { PairingInvitation } from "./PairingInvitation";
import { UnfinishedMemories } from "./UnfinishedMemories";

interface Props {
  onStartSearch(): void;
  onStartSelection(): void;
}

/** Everything above the timeline. */
export function HomeOverview({ onStartSearch, onStartSelection }: Props): ReactNode {
  const couple = useCouple();
  const title = couple === null ? "My story" : "Our story";

  async function openTimelineMenu(): Promise<void> {
    const choice = await chooseOption(title, [
      { value: "preview", title: "See it as…", detail: "Check what others can see.", icon: Eye },
      { value: "select", title: "Select memories", detail: "Change who sees many at once.", icon: ListChecks },
      { value: "deleted", title: "Recently deleted", detail: "Bring a memory back.", icon: Trash },
    ]);
    if (choice === "select") onStartSelection();
    else if (choice) router.push(`/memories/${choice}`);
  }

  return (
    <View style={styles.overview}>
      <Entrance>
        {couple && <DaysTogetherCard couple={couple} />}
        {couple === null && <PairingInvitation />}
        {couple === undefined && <Skeleton blockCount={1} blockHeight={159} />}
      </Entrance>
      <Entrance index={1}>
        <UpcomingAnniversaries />
      </Entrance>
      <OnThisDay />
      <Entrance index={2}>
        <SectionHeader title={title}>
          <IconButton icon={Search} label="Search and filter memories" onPress={onStartSearch} />
          <IconButton icon={Ellipsis} label="Story options" onPress={openTimelineMenu} />
        </SectionHeader>
        <UnfinishedMemories />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
});
