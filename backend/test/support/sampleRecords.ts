import { randomUUID } from "node:crypto";

import { api } from "@moonthread/core";

import { createTestImage, uploadMedia } from "./media";
import type { TestClient } from "./TestClient";

/** Gives a paired `user` one record of each kind. Every text contains `marker`. */
export async function createSampleRecords(user: TestClient, marker: string) {
  const photoBytes = await createTestImage();
  const uploadPhoto = async () => ({ objectKey: (await uploadMedia(user, photoBytes)).objectKey });

  const memory = await user.call(api.createMemory, {
    body: { clientId: randomUUID(), text: `${marker} memory`, media: [await uploadPhoto()], visibility: "public" },
  });
  const comment = await user.call(api.createComment, {
    params: { id: memory.id },
    body: { clientId: randomUUID(), text: `${marker} comment` },
  });
  const anniversary = await user.call(api.createAnniversary, {
    body: {
      clientId: randomUUID(),
      title: `${marker} day`,
      calendar: "lunar",
      year: 2024,
      month: 8,
      day: 15,
      visibility: "partner",
    },
  });
  const album = await user.call(api.createAlbum, {
    body: { clientId: randomUUID(), name: `${marker} album`, visibility: "private" },
  });
  const albumItem = await user.call(api.addAlbumItem, {
    params: { id: album.id },
    body: { clientId: randomUUID(), ...(await uploadPhoto()) },
  });
  const socket = await user.openSocket();
  socket.sendFrame({ type: "message.send", clientId: randomUUID(), kind: "text", text: `${marker} message` });
  const message = await socket.takeFrame("message.ack");
  await socket.close();
  return { photoBytes, memory, comment, anniversary, album, albumItem, message };
}
