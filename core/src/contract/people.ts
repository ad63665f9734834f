import type { Instant } from "../dates";
import { createObjectSchema, pageQuerySchema, pageQueryShape, searchTextSchema } from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

/** A user in a list, with enough to tell namesakes apart. Flags and counts are relative to the viewer. */
export interface Person extends UserSummary {
  isPartner: boolean;
  isFollowed: boolean;
  followsMe: boolean;
  followerCount: number;
  createdAt: Instant;
}

export interface Profile extends Person {
  followingCount: number;
  /** Public memories only. */
  memoryCount: number;
}

export interface BlockedUser extends UserSummary {
  blockedAt: Instant;
}

export const peopleRoutes = {
  searchUsers: defineRoute({
    method: "GET",
    path: "/users",
    summary: "Find users by nickname: the partner, followed users, then everyone. No query lists the first two groups.",
    query: createObjectSchema({
      ...pageQueryShape,
      query: searchTextSchema,
    }),
    response: declareResponse<Page<Person>>(),
  }),
  getProfile: defineRoute({
    method: "GET",
    path: "/users/:id",
    summary: "Get a user's public profile.",
    response: declareResponse<Profile>(),
  }),
  listFollowers: defineRoute({
    method: "GET",
    path: "/users/:id/followers",
    summary: "List a user's followers, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Person>>(),
  }),
  listFollowing: defineRoute({
    method: "GET",
    path: "/users/:id/following",
    summary: "List the users that a user follows, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Person>>(),
  }),
  followUser: defineRoute({
    method: "PUT",
    path: "/users/:id/follow",
    summary: "Follow a user.",
    response: declareResponse(),
  }),
  unfollowUser: defineRoute({
    method: "DELETE",
    path: "/users/:id/follow",
    summary: "Stop following a user.",
    response: declareResponse(),
  }),
  blockUser: defineRoute({
    method: "PUT",
    path: "/users/:id/block",
    summary: "Block a user. This ends follows, album memberships, pair requests and a couple between the two.",
    response: declareResponse(),
  }),
  unblockUser: defineRoute({
    method: "DELETE",
    path: "/users/:id/block",
    summary: "Unblock a user. Nothing that the block ended is restored.",
    response: declareResponse(),
  }),
  listBlockedUsers: defineRoute({
    method: "GET",
    path: "/blocks",
    summary: "List the users that the signed-in user has blocked, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<BlockedUser>>(),
  }),
};

export type PeopleServerFrame =
  | { type: "follows.changed" }
  /** Sent to the blocker's devices only: a block is not announced. */
  | { type: "blocks.changed"; userId: string; isBlocked: boolean };
