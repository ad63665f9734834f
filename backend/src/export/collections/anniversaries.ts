import { formatDate, nextOccurrence, type CalendarDate, type DateRule, type Visibility } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import { selectVisibleAnniversaries } from "../../access/anniversaries";
import type { Collection } from "../Collection";
import type { ExportScope } from "../ExportScope";
import { renderAudience } from "../keepsake/fragments";
import { buildHtml, type Html } from "../keepsake/html";

interface ExportedAnniversary extends DateRule {
  id: string;
  title: string;
  visibility: Visibility;
}

function getOriginalSolarDate(rule: DateRule, today: CalendarDate): CalendarDate {
  return nextOccurrence({ ...rule, repeatYearly: false }, today);
}

function renderAnniversary(anniversary: ExportedAnniversary, today: CalendarDate): Html {
  const { title, calendar, month, day, isLeapMonth, repeatYearly, visibility } = anniversary;
  const date = getOriginalSolarDate(anniversary, today);
  const details = [
    formatDate(date, "YYYY"),
    calendar === "lunar" && `Lunar ${isLeapMonth ? "leap " : ""}${month}/${day}`,
    repeatYearly && "yearly",
  ];
  return buildHtml`<article class="card anniversary">
    <time datetime="${date}"><b>${formatDate(date, "D")}</b><span class="eyebrow">${formatDate(date, "MMM")}</span></time>
    <div><h2><bdi>${title}</bdi></h2><p class="quiet">${details.filter(Boolean).join(" · ")}</p></div>
    ${renderAudience(visibility)}
  </article>`;
}

export function createAnniversaryCollection({ context, session, today }: ExportScope): Collection<ExportedAnniversary> {
  return {
    section: "anniversaries",
    directory: "anniversaries",
    title: "Anniversaries",
    pageSize: 500,
    loadItems(previous, limit) {
      const query = selectVisibleAnniversaries(context.database, session.userId)
        .select(["id", "title", "calendar", "year", "month", "day", "visibility"])
        .select(["is_leap_month as isLeapMonth", "repeat_yearly as repeatYearly"])
        .orderBy(sql`year, month, day, id`)
        .limit(limit);
      if (!previous) return query.execute();
      const { year, month, day, id } = previous;
      return query.where(sql<SqlBool>`(year, month, day, id) > (${year}, ${month}, ${day}, ${id})`).execute();
    },
    getDate: (anniversary) => getOriginalSolarDate(anniversary, today),
    renderItems: (anniversaries) =>
      buildHtml`${anniversaries.map((anniversary) => renderAnniversary(anniversary, today))}`,
  };
}
