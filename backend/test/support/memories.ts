import { randomUUID } from "node:crypto";

import { api, type Memory, type RouteBody, type RouteQuery } from "@moonthread/core";

import { createTestImage, uploadMedia } from "./media";
import type { TestClient } from "./TestClient";

type MemoryFields = Partial<RouteBody<typeof api.createMemory>>;

export function createMemory(user: TestClient, fields: MemoryFields = {}) {
  return user.call(api.createMemory, {
    body: { clientId: randomUUID(), text: "A memory", visibility: "private", ...fields },
  });
}

export async function createPhotoMemory(user: TestClient, fields: MemoryFields = {}, photoCount = 1) {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async () => uploadMedia(user, await createTestImage())),
  );
  return createMemory(user, { media: files.map(({ objectKey }) => ({ objectKey })), ...fields });
}

export function editMemory(user: TestClient, { id, version }: Memory, changes: Omit<MemoryFields, "clientId">) {
  return user.call(api.updateMemory, { params: { id }, body: { version, ...changes } });
}

export function reloadMemory(user: TestClient, { id }: Memory) {
  return user.call(api.getMemory, { params: { id } });
}

export async function listHomeTexts(user: TestClient, query: RouteQuery<typeof api.listMemories> = {}) {
  return (await user.call(api.listMemories, { query })).items.map((memory) => memory.text);
}
