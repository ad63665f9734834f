import { countDaysTogether, formatDate, getDateInZone, type ExportSection } from "@moonthread/core";

import type { CollectionSummary } from "../Collection";
import type { ExportScope } from "../ExportScope";
import type { ExportedCouple } from "../profile";
import { getPageFileName } from "./collectionPages";
import { CRESCENT, KNOT, MARK } from "./drawings";
import { buildHtml, renderDocument, type Html } from "./html";

const ITEM_NOUNS: Record<ExportSection, [singular: string, plural: string]> = {
  memories: ["memory", "memories"],
  anniversaries: ["day to remember", "days to remember"],
  chats: ["message", "messages"],
  albums: ["item", "items"],
  assistant: ["message", "messages"],
};

const CARD_GROUPS: { heading: string; sections: ExportSection[] }[] = [
  { heading: "Your story", sections: ["memories", "anniversaries", "chats"] },
  { heading: "Albums", sections: ["albums"] },
  { heading: "With the assistant", sections: ["assistant"] },
];

function renderCard({ section, directory, title, itemCount, coverPath }: CollectionSummary): Html {
  const drawing = section === "anniversaries" ? CRESCENT : KNOT;
  const picture = coverPath ? buildHtml`<img loading="lazy" alt="" src="${directory}/${coverPath}">` : drawing;
  const [singular, plural] = ITEM_NOUNS[section];
  return buildHtml`<a class="card collection" href="${directory}/${getPageFileName(1)}">
    ${section !== "assistant" && buildHtml`<span class="picture">${picture}</span>`}
    <b><bdi>${title}</bdi></b>
    <span class="quiet">${itemCount.toLocaleString("en-US")} ${itemCount === 1 ? singular : plural}</span>
  </a>`;
}

function renderDaysTogether({ startDate, timeZone }: ExportedCouple, now: Date): Html {
  const dayCount = countDaysTogether(startDate, getDateInZone(now, timeZone));
  return buildHtml`<p class="together"><b>${dayCount.toLocaleString("en-US")} ${dayCount === 1 ? "day" : "days"}</b>
    together, since ${formatDate(startDate, "D MMMM YYYY")}</p>`;
}

function renderMissingFilesNote(summaries: CollectionSummary[]): Html | undefined {
  const fileCount = summaries.reduce((total, summary) => total + summary.missingFileCount, 0);
  if (fileCount === 0) return undefined;
  return buildHtml`<p class="missing">${fileCount} ${fileCount === 1 ? "file" : "files"} could not be included.</p>`;
}

export function renderCoverPage(
  scope: ExportScope,
  couple: ExportedCouple | undefined,
  summaries: CollectionSummary[],
): string {
  const names = couple
    ? buildHtml`<bdi>${scope.nickname}</bdi> <i>&amp;</i> <bdi>${couple.partner}</bdi>`
    : scope.nickname;
  const groups = CARD_GROUPS.flatMap(({ heading, sections }) => {
    const cards = summaries
      .filter((summary) => summary.itemCount > 0 && sections.includes(summary.section))
      .map(renderCard);
    return cards.length > 0
      ? buildHtml`<h2 class="eyebrow">${heading}</h2><div class="collections">${cards}</div>`
      : [];
  });
  const body = buildHtml`<header class="cover">
    ${MARK}<p class="eyebrow">A Moonthread keepsake</p><h1>${names}</h1>
    ${couple && renderDaysTogether(couple, scope.startedAt)}${renderMissingFilesNote(summaries)}
  </header>
  <main>${groups.length > 0 ? groups : buildHtml`<p class="note">Nothing had been kept here yet.</p>`}</main>
  <footer>${KNOT}<p class="quiet">Made on ${formatDate(scope.today, "D MMMM YYYY")}. It needs no account and no connection.<br>
    Keep this folder whole, and it will always open.</p></footer>`;
  return renderDocument("Keepsake", "", body);
}
