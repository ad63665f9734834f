// This module loads the lunar tables. Only the editor's route may import it, which keeps them in that route's chunk.
import { getEarliestDateWorldwide, listOccurrences, trimText } from "@moonthread/core/base";
import type { CalendarDate, CalendarType, DateRule, OriginalDate } from "@moonthread/core/base";
import { calendarSystems } from "@moonthread/core/lunar";

import type { Account } from "@/services/account/Account";
import { createClientId } from "@/utils/clientId";

import { getDraftKey, type AnniversaryDraft } from "./anniversaryDrafts";
import type { AnniversarySnapshot, AnniversaryValues } from "./AnniversaryWrite";
import { enqueueAnniversaryWrite } from "./operations";

export function createDefaultValues(today: CalendarDate, isPaired: boolean): AnniversaryValues {
  return {
    title: "",
    ...calendarSystems.solar.convertFromSolar(today),
    repeatYearly: true,
    visibility: isPaired ? "partner" : "private",
    remind: true,
    remindDaysBefore: null,
  };
}

/** The same day in `calendar`. Within one calendar, it moves a date that does not exist to the nearest that does. */
export function convertDate(date: OriginalDate, calendar: CalendarType): OriginalDate {
  return calendarSystems[calendar].convertFromSolar(calendarSystems[date.calendar].convertToSolar(date));
}

export function listRuleOccurrences(rule: DateRule, fromDate: CalendarDate): CalendarDate[] {
  return listOccurrences(calendarSystems[rule.calendar], rule, fromDate);
}

/** Queues a create, or for `original` an edit that carries only the fields in `draft`. */
export function saveAnniversary(
  account: Account,
  { values, draft, original }: { values: AnniversaryValues; draft?: AnniversaryDraft; original?: AnniversarySnapshot },
  today: CalendarDate,
): void {
  const title = trimText(values.title);
  const occurrences = listRuleOccurrences(values, getEarliestDateWorldwide(today));
  if (!original) {
    enqueueAnniversaryWrite(account, { action: "create", id: createClientId(), title, values, occurrences });
  } else if (draft) {
    const { changes, version = original.version } = draft;
    const draftKey = getDraftKey(original.clientId);
    enqueueAnniversaryWrite(account, {
      action: "update",
      id: original.id,
      title,
      draftKey,
      version,
      changes,
      occurrences,
    });
  }
}
