import type { ReportReason, ReportTargetType } from "@moonthread/core";
import type { Generated, GeneratedAlways } from "kysely";

export interface SquareTables {
  likes: { memory_id: string; user_id: string; created_at: Date };
  comments: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    memory_id: string;
    author_id: string;
    client_id: string;
    parent_id: string | null;
    parent_seq: number | null;
    parent_author_id: string | null;
    thread_seq: GeneratedAlways<number>;
    thread_author_id: GeneratedAlways<string>;
    text: string;
    created_at: Date;
    deleted_at: Date | null;
  };
  reports: {
    id: Generated<string>;
    reporter_id: string;
    target_type: ReportTargetType;
    target_id: string;
    target_author_id: string;
    reason: ReportReason;
    created_at: Date;
    resolved_at: Date | null;
  };
  nickname_ngrams: { ngram: string; name_length: number; user_id: string };
  posting_bars: { user_id: string; created_at: Date };
}
