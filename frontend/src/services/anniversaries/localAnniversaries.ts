import { countDaysBetween, getCountdownRank, pickNextOccurrence } from "@moonthread/core/base";
import type { CalendarDate } from "@moonthread/core/base";

import type { AnniversarySnapshot } from "./AnniversaryWrite";
import type { AnniversaryEntry } from "./operations";

/** An anniversary as this device shows it today, with its unsent writes applied. */
export interface LocalAnniversary extends AnniversarySnapshot {
  nextOccurrence: CalendarDate;
  daysLeft: number;
  unsentEntries: AnniversaryEntry[];
}

function applyWrite(anniversaries: AnniversarySnapshot[], { payload: write }: AnniversaryEntry): AnniversarySnapshot[] {
  const { id } = write;
  const otherItems = anniversaries.filter((item) => item.id !== id);
  switch (write.action) {
    case "create":
      // A refetch can bring the record before the create's own response arrives.
      if (anniversaries.some((item) => item.clientId === id)) return anniversaries;
      return [
        ...otherItems,
        { ...write.values, id, clientId: id, occurrences: write.occurrences, version: 1, canEdit: true },
      ];
    case "update":
      return anniversaries.map((item) =>
        item.id === id ? { ...item, ...write.changes, occurrences: write.occurrences } : item,
      );
    case "setReminder":
      return anniversaries.map((item) => (item.id === id ? { ...item, ...write.changes } : item));
    case "delete":
      return otherItems;
    case "restore":
      return [...otherItems, { ...write.anniversary, id }];
  }
}

export function applyUnsentWrites(
  anniversaries: AnniversarySnapshot[],
  entries: AnniversaryEntry[],
): AnniversarySnapshot[] {
  return entries.reduce(applyWrite, anniversaries);
}

/** Applies unsent writes to the server's list, counts the days left from `today`, and sorts by them. */
export function buildLocalAnniversaries(
  anniversaries: AnniversarySnapshot[],
  entries: AnniversaryEntry[],
  today: CalendarDate,
): LocalAnniversary[] {
  return applyUnsentWrites(anniversaries, entries)
    .map((anniversary) => {
      const nextOccurrence = pickNextOccurrence(anniversary.occurrences, today);
      const unsentEntries = entries.filter((entry) => entry.payload.id === anniversary.id);
      return { ...anniversary, nextOccurrence, daysLeft: countDaysBetween(today, nextOccurrence), unsentEntries };
    })
    .sort(
      (left, right) =>
        getCountdownRank(left.daysLeft) - getCountdownRank(right.daysLeft) || left.title.localeCompare(right.title),
    );
}
