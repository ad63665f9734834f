export const MEBIBYTE = 1024 * 1024;
export const GIBIBYTE = 1024 * MEBIBYTE;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PAGE_SIZE = 20;
export const MAX_ANNIVERSARY_PAGE_SIZE = 500;
export const MAX_MEMORIES_PER_REQUEST = 100;

/** iOS holds at most 64 pending notifications. */
export const MAX_DEVICE_REMINDERS = 60;

/** Applies to deleted memories, anniversaries and albums, the recycle bin, and closed chats. */
export const RETENTION_DAYS = 30;

/** Maximum lengths in grapheme clusters. */
export const MAX_CHARACTERS = {
  nickname: 20,
  memory: 2000,
  comment: 500,
  message: 4000,
  anniversaryTitle: 30,
  albumName: 40,
  searchQuery: 100,
} as const;
