import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { blockUser, listBlockedUsers, unblockUser } from "./blocks";
import { getOwnComment, listComments } from "./commentList";
import { createComment, deleteComment } from "./comments";
import { FOLLOWER_FAN_OUT_JOB, notifyFollowerBatch } from "./fanOut";
import { getFeedUpdates, listSquare, listUserMemories } from "./feeds";
import { followUser, listFollows, unfollowUser } from "./follows";
import { getEngagement, likeMemory, listLikes, unlikeMemory } from "./likes";
import { liftPostingBar, listBarredUsers, resolveReport } from "./moderation";
import { getProfile } from "./people";
import { createReport, listReports } from "./reports";
import { searchUsers } from "./userSearch";

export const registerSquare: Feature = (registry, context) => {
  registry.addJob(FOLLOWER_FAN_OUT_JOB, (batch) => notifyFollowerBatch(context, batch));

  registry.addRoute(api.listSquare, ({ session, query }) => listSquare(context, session, query));
  registry.addRoute(api.getFeedUpdates, ({ session, query }) => getFeedUpdates(context, session, query));
  registry.addRoute(api.listUserMemories, ({ session, params, query }) =>
    listUserMemories(context, session, params.id, query.cursor),
  );

  registry.addRoute(api.getEngagement, ({ session, params }) => getEngagement(context, session.userId, params.id));
  registry.addRoute(api.likeMemory, ({ session, params }) => likeMemory(context, session.userId, params.id));
  registry.addRoute(api.unlikeMemory, ({ session, params }) => unlikeMemory(context, session.userId, params.id));
  registry.addRoute(api.listLikes, ({ session, params, query }) =>
    listLikes(context, session, params.id, query.cursor),
  );
  registry.addRoute(api.listComments, ({ session, params, query }) =>
    listComments(context, session, params.id, query.cursor),
  );
  registry.addRoute(api.createComment, async ({ session, params, body }) =>
    getOwnComment(context, session, await createComment(context, session.userId, params.id, body)),
  );
  registry.addRoute(api.deleteComment, ({ session, params }) => deleteComment(context, session.userId, params.id));

  registry.addRoute(api.searchUsers, ({ session, query }) => searchUsers(context, session, query));
  registry.addRoute(api.getProfile, ({ session, params }) => getProfile(context, session, params.id));
  registry.addRoute(api.listFollowers, ({ session, params, query }) =>
    listFollows(context, session, "followers", params.id, query.cursor),
  );
  registry.addRoute(api.listFollowing, ({ session, params, query }) =>
    listFollows(context, session, "following", params.id, query.cursor),
  );
  registry.addRoute(api.followUser, ({ session, params }) => followUser(context, session.userId, params.id));
  registry.addRoute(api.unfollowUser, ({ session, params }) => unfollowUser(context, session.userId, params.id));
  registry.addRoute(api.blockUser, ({ session, params }) => blockUser(context, session.userId, params.id));
  registry.addRoute(api.unblockUser, ({ session, params }) => unblockUser(context, session.userId, params.id));
  registry.addRoute(api.listBlockedUsers, ({ session, query }) => listBlockedUsers(context, session, query.cursor));

  registry.addRoute(api.createReport, ({ session, body }) => createReport(context, session.userId, body));
  registry.addRoute(api.listReports, ({ session, query }) => listReports(context, session, query.cursor));
  registry.addRoute(api.resolveReport, ({ session, params, body }) =>
    resolveReport(context, session.userId, params.id, body),
  );
  registry.addRoute(api.listBarredUsers, ({ session, query }) => listBarredUsers(context, session, query.cursor));
  registry.addRoute(api.liftPostingBar, ({ session, params }) => liftPostingBar(context, session.userId, params.id));
};
