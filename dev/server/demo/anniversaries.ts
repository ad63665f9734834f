import { randomUUID } from "node:crypto";

import { addToDate, api, calendarSystems, DAY_MS, getDateInZone } from "@moonthread/core";
import type { CalendarType, OriginalDate, RouteBody } from "@moonthread/core";

import type { DemoSeeder, DemoUser } from "./DemoSeeder";

type DemoAnniversary = Omit<RouteBody<typeof api.createAnniversary>, "clientId">;

export const seedAnniversaries: DemoSeeder = async ({ users: { mei, jun, theo }, setRecordAge }) => {
  const couple = await mei.call(api.getCouple);
  const today = getDateInZone(new Date(), couple.timeZone);

  function createDate(calendar: CalendarType, daysLeft: number, ageYears = 0): OriginalDate {
    const { convertFromSolar, convertToSolar } = calendarSystems[calendar];
    const nextDate = convertFromSolar(addToDate(today, daysLeft, "days"));
    // The round trip moves a date that the earlier year lacks to one that it has.
    return convertFromSolar(convertToSolar({ ...nextDate, year: nextDate.year - ageYears }));
  }

  const anniversaries: [DemoUser, DemoAnniversary][] = [
    [mei, { title: "The surprise", ...createDate("solar", 61), repeatYearly: false, visibility: "private" }],
    [jun, { title: "Moved in", ...createDate("solar", -47), repeatYearly: false }],
    [jun, { title: "Pick up the ring", ...createDate("solar", 12), repeatYearly: false, visibility: "private" }],
    [mei, { title: "Jun's birthday", ...createDate("lunar", 20, 29), remindDaysBefore: 7 }],
    [jun, { title: "First date", ...createDate("solar", 38, 3) }],
    [mei, { title: "Our anniversary", ...calendarSystems.solar.convertFromSolar(couple.startDate) }],
    [jun, { title: "Qixi", calendar: "lunar", year: 2024, month: 7, day: 7 }],
    [mei, { title: "Mid-Autumn", calendar: "lunar", year: 2024, month: 8, day: 15 }],
    [theo, { title: "Mum's birthday", ...createDate("solar", 0, 60) }],
  ];
  for (const [index, [owner, anniversary]] of anniversaries.entries()) {
    setRecordAge((index + 1) * 4 * DAY_MS);
    await owner.call(api.createAnniversary, { body: { clientId: randomUUID(), ...anniversary } });
  }
};
