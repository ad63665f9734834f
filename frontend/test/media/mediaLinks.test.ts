import { clearMediaLinks, getStableUrl } from "@/services/media/mediaLinks";

import { createMediaRef } from "../support/fakeMedia/FakeUploadServer";

function getTileUrl(objectKey: string, tileUrl = "/first") {
  return getStableUrl(createMediaRef({ objectKey, tileUrl, expiresAt: "2100-01-01T00:00:00.000Z" }), "tile");
}

function showOtherPhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index++) getTileUrl(`other-${index}`);
}

beforeEach(clearMediaLinks);

test("a recently shown photo keeps its link across a refetch", () => {
  getTileUrl("photo");
  showOtherPhotos(300);
  expect(getTileUrl("photo", "/second")).toBe("/first");
});

test("the link of a photo that was scrolled far past is released", () => {
  getTileUrl("photo");
  showOtherPhotos(1000);
  expect(getTileUrl("photo", "/second")).toBe("/second");
});
