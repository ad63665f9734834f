import { addToDate, countDaysTogether, splitDate, type CalendarDate } from "@moonthread/core/base";

import { formatCount, formatNumber } from "@/utils/format";

const MILESTONE_DAYS = [100, 365, 520, 1000];

export interface Milestone {
  /** Such as "day 1,000" or "3 years". */
  name: string;
  /** 0 on the day itself. */
  daysLeft: number;
  /** From 0 at the previous milestone to 1 at this one. */
  progress: number;
}

export function getNextMilestone(startDate: CalendarDate, today: CalendarDate): Milestone {
  const currentDay = countDaysTogether(startDate, today);
  const yearCount = Math.max(0, splitDate(today).year - splitDate(startDate).year) + 1;
  const yearMilestones = Array.from({ length: yearCount }, (_, index) => ({
    name: formatCount(index + 1, "year"),
    day: countDaysTogether(startDate, addToDate(startDate, index + 1, "years")),
  }));
  const milestones = [...yearMilestones, ...MILESTONE_DAYS.map((day) => ({ name: `day ${formatNumber(day)}`, day }))];

  const next = milestones
    .filter(({ day }) => day >= currentDay)
    .reduce((earliest, milestone) => (milestone.day < earliest.day ? milestone : earliest));
  const previousDay = Math.max(0, ...milestones.map(({ day }) => day).filter((day) => day < currentDay));
  return {
    name: next.name,
    daysLeft: next.day - currentDay,
    progress: (currentDay - previousDay) / (next.day - previousDay),
  };
}
