import type { Instant } from "../dates";
import { MAX_CHARACTERS } from "../limits";
import { clientIdSchema, createObjectSchema, createTextSchema, idSchema, pageQuerySchema } from "../schemas";
import type { Person } from "./people";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

/** The viewer-dependent social fields of a memory. Counts include only what that viewer can list. */
export interface Engagement {
  likeCount: number;
  commentCount: number;
  likedByMe: boolean;
  followsAuthor: boolean;
}

export interface Comment {
  id: string;
  /** Set for the comment's writer only, whose app matches it to an outbox entry. */
  clientId: string | null;
  memoryId: string;
  authorId: string;
  author: UserSummary;
  /** The top-level comment that this one answers. */
  parentId: string | null;
  /** Empty only when a repeated create returns a comment that has been deleted since. */
  text: string;
  canDelete: boolean;
  createdAt: Instant;
}

export const commentTextSchema = createTextSchema({ subject: "A comment", maxCharacters: MAX_CHARACTERS.comment });

export const engagementRoutes = {
  getEngagement: defineRoute({
    method: "GET",
    path: "/memories/:id/engagement",
    summary: "Get a memory's like and comment counts.",
    response: declareResponse<Engagement>(),
  }),
  likeMemory: defineRoute({
    method: "PUT",
    path: "/memories/:id/like",
    summary: "Like a public or partner-visible memory.",
    response: declareResponse<Engagement>(),
  }),
  unlikeMemory: defineRoute({
    method: "DELETE",
    path: "/memories/:id/like",
    summary: "Remove the signed-in user's like.",
    response: declareResponse<Engagement>(),
  }),
  listLikes: defineRoute({
    method: "GET",
    path: "/memories/:id/likes",
    summary: "List the users who liked a memory, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Person>>(),
  }),
  listComments: defineRoute({
    method: "GET",
    path: "/memories/:id/comments",
    summary: "List comments, newest first, each followed by its replies. Empty while the memory is not public.",
    query: pageQuerySchema,
    response: declareResponse<Page<Comment>>(),
  }),
  createComment: defineRoute({
    method: "POST",
    path: "/memories/:id/comments",
    summary: "Comment on a public memory. A reply to a reply joins the same thread.",
    body: createObjectSchema({
      clientId: clientIdSchema,
      text: commentTextSchema,
      parentId: idSchema.nullable().optional(),
    }),
    response: declareResponse<Comment>(),
  }),
  deleteComment: defineRoute({
    method: "DELETE",
    path: "/comments/:id",
    summary: "Delete a comment and its replies, as its writer or the memory's author.",
    response: declareResponse(),
  }),
};

export type EngagementServerFrame = { type: "engagement.changed"; memoryId: string };
