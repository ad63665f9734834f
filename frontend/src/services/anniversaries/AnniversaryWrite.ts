import type { Anniversary, AnniversaryContent, CalendarDate, ReminderSettings } from "@moonthread/core/base";

/** What the editor holds. */
export type AnniversaryValues = AnniversaryContent & ReminderSettings;

/** The stored payload of an outbox entry. Until a create is sent, `id` is the `clientId` that it will carry. */
export type AnniversaryWrite = { id: string; title: string } & (
  | { action: "create"; values: AnniversaryValues; occurrences: CalendarDate[] }
  | {
      action: "update";
      draftKey: string;
      version: number;
      changes: Partial<AnniversaryValues>;
      occurrences: CalendarDate[];
    }
  | { action: "setReminder"; changes: Partial<ReminderSettings> }
  | { action: "delete" }
  | { action: "restore"; anniversary: AnniversarySnapshot }
);

/** The fields of an anniversary that stay true as days pass. */
export type AnniversarySnapshot = AnniversaryValues &
  Pick<Anniversary, "id" | "clientId" | "occurrences" | "version" | "canEdit">;
