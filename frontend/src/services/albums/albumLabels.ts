import { formatInstant, type Album, type AlbumItem, type AlbumRole } from "@moonthread/core/base";
import type { LucideIcon } from "lucide-react-native";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import UsersRound from "lucide-react-native/icons/users-round";

import { formatCount } from "@/utils/format";

export const ROLE_LABELS: Record<AlbumRole, string> = { owner: "Owner", admin: "Admin", guest: "Guest" };

export const ROLE_DESCRIPTIONS = {
  guest: "Can view and download.",
  admin: "Can also upload, delete, restore and invite guests.",
};

export function getAlbumIcon(album: Album): LucideIcon {
  if (album.visibility === "public") return Globe;
  return album.memberCount > 0 ? UsersRound : Lock;
}

function describeSharing({ visibility, role, owner, memberCount, firstMemberNickname }: Album): string | undefined {
  if (visibility === "public") return "public";
  if (role === "guest" || role === "admin") return `by ${owner.nickname}`;
  if (memberCount === 0) return undefined;
  return memberCount === 1 ? `with ${firstMemberNickname}` : `with ${memberCount} people`;
}

/** For example "412 items · with Jun". */
export function describeAlbum(album: Album): string {
  return [formatCount(album.itemCount, "item"), describeSharing(album)].filter(Boolean).join(" · ");
}

export function describeAlbumAudience(album: Album): string {
  const isPublic = album.visibility === "public";
  if (album.role !== "owner") return `${isPublic ? "Public" : "Private"} · by ${album.owner.nickname}`;
  return isPublic ? "Public · on your profile" : `Private · ${describeSharing(album) ?? "only you"}`;
}

export function describeDaysLeft(daysLeft: number): string {
  return daysLeft === 0 ? "Last day" : `${formatCount(daysLeft, "day")} left`;
}

/** The accessibility label of an item's tile. */
export function describeItem({ media, takenAt }: AlbumItem): string {
  return `${media.kind === "video" ? "Video" : "Photo"}, ${formatInstant(takenAt, "D MMMM YYYY, h:mm a")}`;
}
