import { DAY_MS, RETENTION_DAYS } from "@moonthread/core";

export interface Clock {
  now(): Date;
}

/** UTC+14, where each date begins first. */
export const EASTERNMOST_TIME_ZONE = "Pacific/Kiritimati";

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** A record that was deleted or closed at or before the returned instant is due for purging. */
export function getRetentionCutoff(now: Date): Date {
  return addMilliseconds(now, -RETENTION_DAYS * DAY_MS);
}

/** The days, rounded up, until a record that was deleted or closed at `deletedAt` is purged. */
export function countRetentionDaysLeft(deletedAt: Date, now: Date): number {
  const daysLeft = Math.ceil((deletedAt.getTime() - getRetentionCutoff(now).getTime()) / DAY_MS);
  // `deletedAt` can be after `now` when it comes from another process's clock.
  return Math.min(Math.max(0, daysLeft), RETENTION_DAYS);
}
