import { DAY_MS, RETENTION_DAYS } from "@moonthread/core";

export interface Clock {
  now(): Date;
}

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
  return Math.max(0, Math.ceil((deletedAt.getTime() - getRetentionCutoff(now).getTime()) / DAY_MS));
}
