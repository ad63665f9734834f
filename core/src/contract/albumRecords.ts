import type { Instant } from "../dates";
import type { MediaRef } from "./media";
import type { UserSummary } from "./users";

export const ALBUM_VISIBILITIES = ["private", "public"] as const;
export type AlbumVisibility = (typeof ALBUM_VISIBILITIES)[number];

export const ALBUM_MEMBER_ROLES = ["guest", "admin"] as const;
export type AlbumMemberRole = (typeof ALBUM_MEMBER_ROLES)[number];
export type AlbumRole = AlbumMemberRole | "owner";

export interface AlbumPermissions {
  /** Rename, choose the cover, change visibility and delete. */
  canEdit: boolean;
  canUpload: boolean;
  /** Move items to the recycle bin, open it and restore from it. */
  canUseBin: boolean;
  canSeeMembers: boolean;
  canLeave: boolean;
  canReport: boolean;
  /** The roles in which the viewer may add a member. */
  assignableRoles: AlbumMemberRole[];
}

/** Cover and counts include only what the viewer may see. */
export interface Album extends AlbumPermissions {
  id: string;
  ownerId: string;
  owner: UserSummary;
  name: string;
  visibility: AlbumVisibility;
  coverKey: string | null;
  cover: MediaRef | null;
  itemCount: number;
  binnedItemCount: number;
  /** The viewer's uploads, binned ones included. They move to an album of the viewer's when the membership ends. */
  myUploadCount: number;
  /** The viewer's uploads that this public album shows to members only, until the viewer agrees to publish them. */
  myUnpublishedCount: number;
  /** Null for a viewer of a public album who is not a member. */
  role: AlbumRole | null;
  /** Guests and admins; 0 for a viewer who may not see them. */
  memberCount: number;
  firstMemberNickname: string | null;
  createdAt: Instant;
}

export interface DeletedAlbum {
  id: string;
  name: string;
  visibility: AlbumVisibility;
  itemCount: number;
  deletedAt: Instant;
  daysLeft: number;
}

export interface AlbumItem {
  id: string;
  albumId: string;
  uploaderId: string;
  media: MediaRef;
  /** The sort key: when the camera took it or, failing that, when it was added. */
  takenAt: Instant;
  deletedAt: Instant | null;
  /** Days until the purge; null unless the item is in the recycle bin. */
  daysLeft: number | null;
  canDeleteForever: boolean;
  createdAt: Instant;
}

export interface AddedAlbumItem extends AlbumItem {
  /** The album already showed this file: the item is the existing one, and the upload was released. */
  isDuplicate: boolean;
}

export interface AlbumMember {
  albumId: string;
  userId: string;
  user: UserSummary;
  role: AlbumMemberRole;
  /** This member's items that the viewer may see. */
  uploadCount: number;
  canChangeRole: boolean;
  canRemove: boolean;
}
