import { formatDate, type CalendarDate, type Visibility } from "@moonthread/core";

import type { ExportedFile } from "../Collection";
import { buildHtml, type Html } from "./html";

const AUDIENCE_LABELS: Record<Visibility, string> = { private: "Only me", partner: "Just us", public: "Everyone" };

const PERIODS = {
  day: { prefixLength: "YYYY-MM-DD".length, headingPattern: "dddd D MMMM YYYY" },
  month: { prefixLength: "YYYY-MM".length, headingPattern: "MMMM YYYY" },
  year: { prefixLength: "YYYY".length, headingPattern: "YYYY" },
};

export function renderAudience(visibility: Visibility): Html {
  return buildHtml`<span class="audience ${visibility}">${AUDIENCE_LABELS[visibility]}</span>`;
}

export function renderUserText(text: string | null): Html | undefined {
  return text ? buildHtml`<p class="text" dir="auto">${text}</p>` : undefined;
}

/** Nothing but a preview loads until it is opened or played. */
export function renderFile({ kind, path, previewPath, width, height }: ExportedFile): Html {
  if (!path) return buildHtml`<p class="missing">This file wasn't available when the export was made.</p>`;
  if (kind === "audio") return buildHtml`<audio controls preload="none" src="${path}"></audio>`;
  const size = buildHtml`width="${width}" height="${height}"`;
  if (kind === "video") {
    const poster = previewPath && buildHtml`poster="${previewPath}"`;
    return buildHtml`<video class="media" controls preload="none" src="${path}" ${poster} ${size}></video>`;
  }
  return buildHtml`<a class="media" href="${path}"><img loading="lazy" alt="Photo" src="${previewPath ?? path}" ${size}></a>`;
}

interface Bubble {
  isOwn: boolean;
  sender: string;
  content: Html | undefined;
  footnote?: string;
  reactions?: string;
}

export function renderBubble({ isOwn, sender, content, footnote, reactions }: Bubble): Html {
  return buildHtml`<div class="bubble${isOwn && " own"}"><b class="sender">${sender}</b>${content}${
    footnote && buildHtml`<small>${footnote}</small>`
  }${reactions && buildHtml`<span class="reactions">${reactions}</span>`}</div>\n`;
}

/** Puts each run of items from one day, month or year under a heading. */
export function renderGroups<Item>(
  items: Item[],
  period: keyof typeof PERIODS,
  getDate: (item: Item) => CalendarDate,
  renderGroup: (items: Item[]) => Html,
): Html {
  const { prefixLength, headingPattern } = PERIODS[period];
  const groups: { date: CalendarDate; items: Item[] }[] = [];
  for (const item of items) {
    const date = getDate(item);
    const lastGroup = groups.at(-1);
    if (lastGroup?.date.startsWith(date.slice(0, prefixLength))) lastGroup.items.push(item);
    else groups.push({ date, items: [item] });
  }
  return buildHtml`${groups.map(
    (group) =>
      buildHtml`<h2 class="${period}">${formatDate(group.date, headingPattern)}</h2>${renderGroup(group.items)}`,
  )}`;
}
