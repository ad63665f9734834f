import type { Album } from "@moonthread/core/base";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import Wallpaper from "lucide-react-native/icons/wallpaper";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { deleteAlbum, makeAlbumPrivate, makeAlbumPublic } from "@/services/albums/albumActions";
import { describeAlbumAudience } from "@/services/albums/albumLabels";
import { leaveAlbum } from "@/services/albums/memberActions";
import { chooseOption } from "@/services/dialogs";
import { reportContent } from "@/services/square/reporting";
import { showErrorToast, showToast } from "@/services/toasts";

import { RenameAlbumSheet } from "./RenameAlbumSheet";

interface Props {
  album: Album;
  /** Enters select mode. Undefined while there is nothing to select. */
  onSelect: (() => void) | undefined;
}

export function AlbumHeader({ album, onSelect }: Props): ReactNode {
  const account = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  const { canEdit, canLeave, canReport } = album;
  const isPublic = album.visibility === "public";

  function startChoosingCover(): void {
    onSelect?.();
    showToast("Select one photo, then choose Set as cover.");
  }

  async function openMenu(): Promise<void> {
    const runAction = await chooseOption<() => unknown>(album.name, [
      canEdit && { title: "Rename", icon: Pencil, value: () => setIsRenaming(true) },
      canEdit && onSelect !== undefined && { title: "Choose a cover", icon: Wallpaper, value: startChoosingCover },
      canEdit && isPublic && { title: "Make private", icon: Lock, value: () => makeAlbumPrivate(account, album) },
      canEdit && !isPublic && { title: "Make public", icon: Globe, value: () => makeAlbumPublic(account, album) },
      canReport && {
        title: "Report album",
        icon: Flag,
        value: () => reportContent(account, { targetType: "album", targetId: album.id }),
      },
      canLeave && { title: "Leave album", icon: LogOut, destructive: true, value: () => leaveAlbum(account, album) },
      canEdit && { title: "Delete album", icon: Trash2, destructive: true, value: () => deleteAlbum(account, album) },
    ]);
    await runAction?.();
  }

  return (
    <>
      <ScreenHeader title={album.name} subtitle={describeAlbumAudience(album)}>
        {onSelect && <IconButton icon={CircleCheck} label="Select" onPress={onSelect} />}
        <IconButton icon={Ellipsis} label="Album options" onPress={() => void openMenu().catch(showErrorToast)} />
      </ScreenHeader>
      {canEdit && <RenameAlbumSheet album={album} visible={isRenaming} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
