import type { Feed, Instant } from "@moonthread/core/base";
import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

export type FollowList = "followers" | "following";

export const squareKeys = {
  feed: (feed: Feed): QueryKey => [...queryKeys.memories, "square", feed],
  feedUpdates: (feed: Feed, since: Instant | undefined): QueryKey => ["feedUpdates", feed, since],
  allFeedUpdates: ["feedUpdates"],
  userMemories: (userId: string): QueryKey => [...queryKeys.memories, "user", userId],
  likes: (memoryId: string): QueryKey => [...queryKeys.likes, memoryId],
  comments: (memoryId: string): QueryKey => [...queryKeys.comments, memoryId],
  profile: (userId: string): QueryKey => [...queryKeys.people, "profile", userId],
  followList: (userId: string, list: FollowList): QueryKey => [...queryKeys.people, list, userId],
  search: (searchText: string): QueryKey => [...queryKeys.people, "search", searchText],
  reportQueue: [...queryKeys.reports, "queue"],
  barredUsers: [...queryKeys.reports, "barredUsers"],
};

export const getCommentDraftKey = (memoryId: string): string => `comment:${memoryId}`;
export const getReplyDraftKey = (memoryId: string): string => `commentReply:${memoryId}`;
