import type { CalendarDate, Visibility } from "@moonthread/core";
import type { Generated } from "kysely";

export interface MemoryTables {
  memories: {
    id: Generated<string>;
    author_id: string;
    client_id: string;
    couple_id: string | null;
    text: string;
    visibility: Visibility;
    date: CalendarDate;
    version: Generated<number>;
    created_at: Date;
    updated_at: Date;
    published_at: Date | null;
    taken_down_at: Date | null;
    deleted_at: Date | null;
  };
}
