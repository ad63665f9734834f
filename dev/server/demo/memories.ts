import { uploadMedia } from "@moonthread/backend/test/support/media";
import { addToDate, api, countDaysBetween, DAY_MS, getDateInZone, HOUR_MS } from "@moonthread/core";

import type { DemoSeeder } from "./DemoSeeder";
import { DEMO_MEMORIES } from "./memoryRecords";
import { drawPicture } from "./pictures";
import { drawPortrait } from "./portraits";

/** Older memories are back-dated, because the demo accounts are younger than the couple. */
const MAX_RECORD_AGE_DAYS = 160;

export const seedMemories: DemoSeeder = async ({ users, setRecordAge }) => {
  for (const person of ["mei", "jun", "ana", "theo"] as const) {
    const { objectKey } = await uploadMedia(users[person], await drawPortrait(person));
    await users[person].call(api.updateMe, { body: { avatarKey: objectKey } });
  }

  const today = getDateInZone(new Date(), (await users.mei.call(api.getMe)).timeZone);
  const partners = { mei: users.jun, jun: users.mei, ana: undefined, theo: undefined };
  for (const [index, { author, age, visibility, text, pictures = [] }] of [...DEMO_MEMORIES.entries()].reverse()) {
    const date = addToDate(today, -age[0], age[1]);
    setRecordAge(Math.min(countDaysBetween(date, today), MAX_RECORD_AGE_DAYS) * DAY_MS + index * HOUR_MS);

    const files = await Promise.all(
      pictures.map(async (picture, pictureIndex) =>
        uploadMedia(users[author], await drawPicture(picture, index * 10 + pictureIndex)),
      ),
    );
    const media = files.map(({ objectKey }) => ({ objectKey }));
    const body = { clientId: `demo-memory-${index}`, text, media, date, visibility };
    const { id } = await users[author].call(api.createMemory, { body });
    if (visibility !== "private" && index > 0) await partners[author]?.call(api.likeMemory, { params: { id } });
  }
};
