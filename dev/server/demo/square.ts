import { postComment, withId } from "@moonthread/backend/test/support/square";
import { api, DAY_MS, MINUTE_MS, type Comment } from "@moonthread/core";

import type { DemoSeeder } from "./DemoSeeder";
import { DEMO_ENGAGEMENTS, DEMO_FOLLOWS } from "./squareRecords";

const COMMENT_INTERVAL_MS = 40 * MINUTE_MS;

export const seedSquare: DemoSeeder = async ({ users, setRecordAge }) => {
  const { items: memories } = await users.mei.call(api.listSquare);
  for (const { textPrefix, likedBy, threads } of DEMO_ENGAGEMENTS) {
    const memory = memories.find(({ text }) => text.startsWith(textPrefix));
    if (!memory) throw new Error(`no public demo memory starts with "${textPrefix}"`);
    let ageMs = Date.now() - Date.parse(memory.createdAt);
    for (const thread of threads) {
      let previousComment: Comment | undefined;
      for (const [person, text] of thread) {
        ageMs -= COMMENT_INTERVAL_MS;
        setRecordAge(ageMs);
        previousComment = await postComment(users[person], memory, text, previousComment);
      }
    }
    for (const person of likedBy) await users[person].call(api.likeMemory, withId(memory));
  }

  setRecordAge(3 * DAY_MS);
  for (const [follower, followee] of DEMO_FOLLOWS) await users[follower].call(api.followUser, withId(users[followee]));
  // Gives the moderator's queue an entry.
  await users.jun.call(api.createReport, { body: { targetType: "profile", targetId: users.theo.id, reason: "other" } });
};
