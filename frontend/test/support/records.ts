import { GIBIBYTE, type Couple, type Page, type User, type UserSummary } from "@moonthread/core/base";

export function createUuid(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

export function createPage<Item>(items: Item[] = []): Page<Item> {
  return { items, nextCursor: null };
}

export const PARTNER: UserSummary = { id: createUuid(2), nickname: "Jun", avatarKey: null, avatarUrl: null };

export const COUPLE: Couple = {
  id: createUuid(3),
  userAId: createUuid(1),
  userBId: PARTNER.id,
  startDate: "2024-05-20",
  timeZone: "UTC",
  daysTogether: 963,
  partner: PARTNER,
  createdAt: "2024-05-20T12:00:00.000Z",
};

export const PAIRED_USER: User = {
  id: createUuid(1),
  authId: createUuid(4),
  nickname: "Mei",
  avatarKey: null,
  avatarUrl: null,
  email: "mei@example.com",
  inviteCode: "MNTHRD",
  coupleId: COUPLE.id,
  pushToken: null,
  timeZone: "UTC",
  sharesPresence: true,
  storageUsedBytes: 0,
  storageQuotaBytes: 50 * GIBIBYTE,
  isModerator: false,
  createdAt: "2024-05-20T12:00:00.000Z",
};

export const UNPAIRED_USER: User = { ...PAIRED_USER, coupleId: null };
