import { addPhoto, binItem, cloneItem, createAlbum } from "@moonthread/backend/test/support/albums";
import type { TestServer } from "@moonthread/backend/test/support/testServer";
import type { Page } from "@playwright/test";

import { getVisibleText } from "../support/actions";
import { getButton } from "../support/albums";
import { expect, test } from "../support/fixtures";

/** Ten pages, so that the fourth to the sixth are evicted at the end of the list. */
const PHOTO_COUNT = 600;
const TILE_SELECTOR = '[aria-label^="Photo, "]';

async function createLongAlbum(server: TestServer) {
  const owner = await server.createUser("Mei");
  const album = await createAlbum(owner);
  const newestItem = await addPhoto(owner, album);
  // No time zone changes its offset in these weeks, so every tile's label is unique.
  await server.context.pool.query("UPDATE album_items SET taken_at = '2024-07-25T12:00Z' WHERE id = $1", [
    newestItem.id,
  ]);
  await cloneItem(server.context.pool, newestItem, PHOTO_COUNT - 1);
  return { owner, album, newestItem };
}

/** Scrolls until `count` tiles were on screen, and returns their labels and offsets in the list, from top to bottom. */
async function scrollThrough(page: Page, direction: 1 | -1, count: number) {
  await page.locator(TILE_SELECTOR).first().waitFor();
  return page.evaluate(
    async ({ selector, direction, count }) => {
      let list = document.querySelector(selector);
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
      const { top, bottom, height } = list.getBoundingClientRect();
      const tiles = new Map<string, { label: string; x: number; y: number }>();
      while (tiles.size < count) {
        await new Promise(requestAnimationFrame);
        let isRendered = false;
        for (const tile of list.querySelectorAll(selector)) {
          const box = tile.getBoundingClientRect();
          if (box.bottom < top || box.top > bottom) continue;
          tiles.set(tile.ariaLabel, { label: tile.ariaLabel, x: box.x, y: Math.round(box.y + list.scrollTop) });
          isRendered ||= direction > 0 ? box.bottom > bottom - height / 3 : box.top < top + height / 3;
        }
        if (isRendered && tiles.size < count) list.scrollBy(0, (direction * height) / 2);
      }
      return [...tiles.values()].sort((left, right) => left.y - right.y || left.x - right.x);
    },
    { selector: TILE_SELECTOR, direction, count },
  );
}

test("scrolling far down and back shows every photo once, in order and at the same offset", async ({
  server,
  openApp,
}) => {
  const { owner, album } = await createLongAlbum(server);
  const page = await openApp(owner, `/albums/${album.id}`);
  const downwardTiles = await scrollThrough(page, 1, PHOTO_COUNT);
  const [upwardTiles] = await Promise.all([scrollThrough(page, -1, PHOTO_COUNT), page.waitForRequest(/endCursor=/)]);

  const times = downwardTiles.map(({ label }) => Date.parse(label.replace("Photo, ", "")));
  expect(times.filter((time, index) => index === 0 || time < times[index - 1])).toHaveLength(PHOTO_COUNT);
  expect(upwardTiles).toEqual(downwardTiles.map((tile) => ({ ...tile, y: expect.closeTo(tile.y, -1) })));
});

test("a selected photo can become the cover after its page was evicted", async ({ server, openApp }) => {
  const { owner, album } = await createLongAlbum(server);
  const page = await openApp(owner, `/albums/${album.id}`);
  await getButton(page, "Select").click();
  const tiles = await scrollThrough(page, 1, 200);
  await page.getByLabel(tiles[199].label).click();
  await scrollThrough(page, 1, 300);
  const [request] = await Promise.all([
    page.waitForRequest(/\/items\/[\w-]+$/),
    getButton(page, "Set as cover").click(),
  ]);

  const { rows } = await server.context.pool.query(
    "SELECT id FROM album_items WHERE album_id = $1 ORDER BY taken_at DESC",
    [album.id],
  );
  expect(request.url()).toContain(rows[199].id);
  await expect(getVisibleText(page, "Cover changed")).toBeVisible();
});

test("far down an album, the viewer counts evicted photos and follows a deletion", async ({ server, openApp }) => {
  const { owner, album, newestItem } = await createLongAlbum(server);
  const page = await openApp(owner, `/albums/${album.id}`);
  const tiles = await scrollThrough(page, 1, PHOTO_COUNT);
  await page.getByLabel(tiles[594].label).click();
  await getButton(page, "Next").click();
  await expect(getVisibleText(page, "596 of 600")).toBeVisible();
  await binItem(owner, newestItem);
  await expect(getVisibleText(page, "595 of 599")).toBeVisible();
});
