import { formatDate, type CalendarDate } from "@moonthread/core";

import type { Collection } from "../Collection";
import { KNOT } from "./drawings";
import { renderGroups } from "./fragments";
import { buildHtml, renderDocument, type Html } from "./html";

export const CONTENTS_FILE_NAME = "dates.html";

interface PagePosition {
  pageNumber: number;
  hasNextPage: boolean;
}

export function getPageFileName(pageNumber: number): string {
  return `page-${pageNumber}.html`;
}

function renderLayout({ directory, title }: Collection, content: Html): string {
  const rootPath = "../".repeat(directory.split("/").length);
  const body = buildHtml`<header class="masthead">
    <a class="back" href="${rootPath}index.html">‹ Moonthread</a><h1 dir="auto">${title}</h1>${KNOT}
  </header>
  <main>${content}</main>`;
  return renderDocument(title, rootPath, body);
}

export function renderCollectionPage(
  collection: Collection,
  { pageNumber, hasNextPage }: PagePosition,
  content: Html,
): string {
  const hasPreviousPage = pageNumber > 1;
  const pager =
    (hasPreviousPage || hasNextPage) &&
    buildHtml`<div class="pills pager">
      ${hasPreviousPage && buildHtml`<a rel="prev" href="${getPageFileName(pageNumber - 1)}">‹ Earlier</a>`}
      <a href="${CONTENTS_FILE_NAME}">All dates</a>
      ${hasNextPage && buildHtml`<a rel="next" href="${getPageFileName(pageNumber + 1)}">Later ›</a>`}
    </div>`;
  return renderLayout(collection, buildHtml`${pager}${content}${pager}`);
}

/** Links to every page of a collection by the date on which it starts. */
export function renderContentsPage(collection: Collection, pageStartDates: CalendarDate[]): string {
  const pages = pageStartDates.map((date, index) => ({
    date,
    link: buildHtml`<a href="${getPageFileName(index + 1)}">${formatDate(date, "D MMM")}</a>`,
  }));
  const content = renderGroups(
    pages,
    "year",
    (page) => page.date,
    (group) => buildHtml`<div class="pills">${group.map((page) => page.link)}</div>`,
  );
  return renderLayout(collection, content);
}
