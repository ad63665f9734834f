import type { AlbumMember } from "@moonthread/core/base";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@/services/albums/albumLabels";
import { removeMember, setMemberRole } from "@/services/albums/memberActions";
import { chooseOption } from "@/services/dialogs";
import { showErrorToast, showToastWhilePending } from "@/services/toasts";
import { formatCount } from "@/utils/format";

import { UserCard } from "./UserCard";

export function MemberRow({ member }: { member: AlbumMember }): ReactNode {
  const account = useAccount();
  const { albumId, user, role, uploadCount, canChangeRole, canRemove } = member;

  async function openMenu(): Promise<void> {
    const choice = await chooseOption(user.nickname, [
      canChangeRole &&
        role === "guest" && { value: "admin", title: "Make admin", detail: ROLE_DESCRIPTIONS.admin, icon: ShieldCheck },
      canChangeRole &&
        role === "admin" && { value: "guest", title: "Make guest", detail: ROLE_DESCRIPTIONS.guest, icon: Eye },
      { value: "remove", title: "Remove from album", icon: UserRoundMinus, destructive: true },
    ]);
    if (choice === "remove") await removeMember(account, member);
    else if (choice) await showToastWhilePending("Saving…", setMemberRole(account, albumId, user.id, choice));
  }

  return (
    <UserCard
      user={user}
      detail={uploadCount > 0 ? `${ROLE_LABELS[role]} · added ${formatCount(uploadCount, "item")}` : ROLE_LABELS[role]}
      trailing={
        canRemove && (
          <IconButton
            icon={Ellipsis}
            label={`Manage ${user.nickname}`}
            onPress={() => void openMenu().catch(showErrorToast)}
          />
        )
      }
    />
  );
}
