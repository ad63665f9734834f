import { string } from "yup";

import { createObjectSchema, createStringSchema, pageQuerySchema, pageQueryShape, testIfPresent } from "../schemas";
import { engagementRoutes, type EngagementServerFrame } from "./engagement";
import type { Memory } from "./memories";
import { moderationRoutes } from "./moderation";
import { peopleRoutes, type PeopleServerFrame } from "./people";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

export * from "./engagement";
export * from "./moderation";
export * from "./people";

const FEEDS = ["all", "following"] as const;
export type Feed = (typeof FEEDS)[number];

export interface FeedUpdates {
  /** At most one page. */
  memoryCount: number;
  /** The latest few distinct authors. */
  authors: UserSummary[];
}

const feedSchema = string().oneOf(FEEDS).optional();

const instantSchema = createStringSchema(24).test(
  "instant",
  "${path} must be an ISO 8601 instant in UTC.",
  testIfPresent((value) => new Date(value).toJSON() === value && value >= "0001"),
);

export const squareRoutes = {
  ...engagementRoutes,
  ...moderationRoutes,
  ...peopleRoutes,
  listSquare: defineRoute({
    method: "GET",
    path: "/square",
    summary: "List public memories by when each first became public, newest first. `feed` defaults to `all`.",
    query: createObjectSchema({ ...pageQueryShape, feed: feedSchema }),
    response: declareResponse<Page<Memory>>(),
  }),
  getFeedUpdates: defineRoute({
    method: "GET",
    path: "/square/updates",
    summary: "Count a feed's memories that were published after `since`.",
    query: createObjectSchema({ feed: feedSchema, since: instantSchema.optional() }),
    response: declareResponse<FeedUpdates>(),
  }),
  listUserMemories: defineRoute({
    method: "GET",
    path: "/users/:id/memories",
    summary: "List a user's public memories, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Memory>>(),
  }),
};

export type SquareServerFrame = EngagementServerFrame | PeopleServerFrame;
