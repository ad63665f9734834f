import {
  MAX_CHARACTERS,
  countCharacters,
  type CalendarDate,
  type CalendarType,
  type Couple,
} from "@moonthread/core/base";
import { calendarSystems } from "@moonthread/core/lunar";

import type { AnniversaryValues } from "./AnniversaryWrite";

export type Preset = Partial<AnniversaryValues> & { title: string };

/** Quick starts for a new anniversary. A festival or the couple's start date fills in the date too. */
export function listPresets(today: CalendarDate, couple: Couple | null | undefined): Preset[] {
  function createFestival(title: string, calendar: CalendarType, month: number, day: number): Preset {
    return {
      title,
      ...calendarSystems[calendar].convertFromSolar(today),
      month,
      day,
      isLeapMonth: false,
      repeatYearly: true,
    };
  }
  const couplePresets = couple
    ? [
        { title: "Our anniversary", ...calendarSystems.solar.convertFromSolar(couple.startDate), repeatYearly: true },
        { title: `${couple.partner.nickname}'s birthday` },
      ]
    : [];
  return [
    ...couplePresets,
    { title: "First date" },
    createFestival("Valentine's Day", "solar", 2, 14),
    createFestival("Qixi", "lunar", 7, 7),
    createFestival("Mid-Autumn", "lunar", 8, 15),
    createFestival("Lunar New Year", "lunar", 1, 1),
    { title: "Wedding day" },
  ].filter(({ title }) => countCharacters(title) <= MAX_CHARACTERS.anniversaryTitle);
}
