import { formatDate, type CalendarDate, type Visibility } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import type { Collection, WithFiles } from "../Collection";
import type { ExportScope } from "../ExportScope";
import { buildHtml, type Html } from "../keepsake/html";
import { renderAudience, renderFile, renderGroups, renderUserText } from "../keepsake/fragments";
import { selectExportedMemories } from "../queries";

interface ExportedMemory {
  id: string;
  author: string;
  date: CalendarDate;
  text: string;
  visibility: Visibility;
  createdAt: Date;
}

function renderMemory({ author, date, text, visibility, files }: WithFiles<ExportedMemory>): Html {
  return buildHtml`<article class="card memory">
    <header><span class="eyebrow">${formatDate(date, "ddd D MMM")} · <bdi>${author}</bdi></span>${renderAudience(visibility)}</header>
    ${renderUserText(text)}
    ${files.length > 0 && buildHtml`<div class="collage">${files.map(renderFile)}</div>`}
  </article>`;
}

export function createMemoryCollection(scope: ExportScope): Collection<ExportedMemory> {
  return {
    section: "memories",
    directory: "memories",
    title: "Memories",
    fileOwnerType: "memory",
    pageSize: 200,
    loadItems(previous, limit) {
      const query = selectExportedMemories(scope)
        .innerJoin("users", "users.id", "memories.author_id")
        .select(["memories.id", "nickname as author", "date", "text", "visibility", "memories.created_at as createdAt"])
        .orderBy("date")
        .orderBy("memories.created_at")
        .orderBy("memories.id")
        .limit(limit);
      if (!previous) return query.execute();
      const { date, createdAt, id } = previous;
      return query
        .where(sql<SqlBool>`(date, memories.created_at, memories.id) > (${date}, ${createdAt}, ${id})`)
        .execute();
    },
    getDate: (memory) => memory.date,
    renderItems: (memories) =>
      renderGroups(
        memories,
        "month",
        (memory) => memory.date,
        (group) => buildHtml`<div class="timeline">${group.map(renderMemory)}</div>`,
      ),
  };
}
