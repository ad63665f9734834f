import type { CalendarDate } from "@moonthread/core";

import type { ExportScope } from "./ExportScope";
import { FileWriter } from "./FileWriter";
import type { ZipWriter } from "./ZipWriter";

export interface ExportedCouple {
  partner: string;
  startDate: CalendarDate;
  timeZone: string;
}

export function findExportedCouple({ context, session }: ExportScope): Promise<ExportedCouple | undefined> {
  return context.database
    .selectFrom("couple_members")
    .innerJoin("couples", "couples.id", "couple_members.couple_id")
    .innerJoin("users", "users.id", "couple_members.partner_id")
    .select(["nickname as partner", "start_date as startDate", "couples.time_zone as timeZone"])
    .where("user_id", "=", session.userId)
    .executeTakeFirst();
}

export async function writeProfile(
  scope: ExportScope,
  zip: ZipWriter,
  couple: ExportedCouple | undefined,
): Promise<void> {
  const user = await scope.context.database
    .selectFrom("users")
    .select(["id", "nickname", "email", "time_zone as timeZone", "created_at as createdAt"])
    .where("id", "=", scope.session.userId)
    .executeTakeFirstOrThrow();
  const fileWriter = new FileWriter(scope, zip, "profile");
  await fileWriter.writeFiles("avatar", [user], () => scope.today);
  const profile = { ...user, couple: couple ?? null, files: fileWriter.getFiles(user.id), exportedAt: scope.startedAt };
  await zip.addEntry("profile/data.json", JSON.stringify(profile, null, 2));
}
