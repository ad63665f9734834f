import type { Profile } from "@moonthread/core/base";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";

import type { Account } from "@/services/account/Account";
import { chooseOption } from "@/services/dialogs";
import { navigateBack } from "@/utils/navigation";

import { confirmBlock } from "./blocking";
import { reportContent } from "./reporting";

export async function openProfileMenu(account: Account, profile: Profile): Promise<void> {
  const choice = await chooseOption(profile.nickname, [
    { value: "report", title: "Report profile", icon: Flag },
    { value: "block", title: `Block ${profile.nickname}`, icon: Ban, destructive: true },
  ]);
  if (choice === "report") await reportContent(account, { targetType: "profile", targetId: profile.id });
  // Offline, the profile stays open to say that the block is still queued.
  if (choice === "block" && (await confirmBlock(account, profile)) && account.socket.isReady) navigateBack("/square");
}
