import { sendMessage } from "@moonthread/backend/test/support/chat";
import { createMemory } from "@moonthread/backend/test/support/memories";

import { getVisibleText, openTab } from "../support/actions";
import { getMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";

const MAX_FIRST_LOAD_GZIP_BYTES = 576_000;
/** Every screen but Home waits for this chunk, so load a large part that two routes share with `import()`. */
const MAX_SHARED_CHUNK_GZIP_BYTES = 80_000;

async function listPageScripts(serverUrl: string) {
  const html = await (await fetch(serverUrl)).text();
  return Array.from(html.matchAll(/<script src="([^"]+)"/g), ([, path]) => serverUrl + path);
}

async function fetchHeaders(url: string, encoding: string) {
  const response = await fetch(url, { headers: { "accept-encoding": encoding } });
  await response.arrayBuffer();
  return Object.fromEntries(response.headers);
}

test("Home needs only the page's own scripts, and they stay within the size limit", async ({ server, openApp }) => {
  const { userA } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  const scriptUrls = await listPageScripts(server.url);
  const page = await openApp(userA, "/icon.png");
  await page.route("**/*.js", (route) =>
    scriptUrls.includes(route.request().url()) ? route.continue() : route.abort(),
  );

  await page.goto("/");

  await expect(getVisibleText(page, "The last ferry")).toBeVisible();
  const scriptHeaders = await Promise.all(scriptUrls.map((url) => fetchHeaders(url, "gzip")));
  const byteCount = scriptHeaders.reduce((sum, headers) => sum + Number(headers["content-length"]), 0);
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_LOAD_GZIP_BYTES);
});

test("the shared chunk is not one of the page's scripts, and stays within its size limit", async ({ server }) => {
  const html = await (await fetch(server.url)).text();
  const chunkUrl = server.url + /name="shared-chunk" content="([^"]+)"/.exec(html)[1];

  expect(await listPageScripts(server.url)).not.toContain(chunkUrl);
  const headers = await fetchHeaders(chunkUrl, "gzip");
  expect(Number(headers["content-length"])).toBeLessThanOrEqual(MAX_SHARED_CHUNK_GZIP_BYTES);
});

test("a change of the system's theme applies while screens are rendering", async ({ server, openApp }) => {
  const page = await openApp((await server.createCouple()).userA);
  const tabBar = page.getByRole("tablist");
  await tabBar.evaluate((element) => {
    let clickCount = 0;
    const tabs = [element.firstElementChild, element.lastElementChild];
    setInterval(() => tabs[clickCount++ % 2].click());
  });

  for (let turn = 0; turn < 5; turn++) {
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(tabBar).not.toHaveCSS("background-color", "rgb(255, 255, 255)");
    await page.emulateMedia({ colorScheme: "light" });
    await expect(tabBar).toHaveCSS("background-color", "rgb(255, 255, 255)");
  }
});

test("scripts are compressed and immutable, and a page is revalidated", async ({ server }) => {
  const [scriptUrl = ""] = await listPageScripts(server.url);
  for (const encoding of ["br", "gzip"]) {
    expect(await fetchHeaders(scriptUrl, encoding)).toMatchObject({
      "content-encoding": encoding,
      "content-type": expect.stringContaining("javascript"),
      "cache-control": expect.stringContaining("immutable"),
    });
  }
  for (const path of ["/", "/albums/1", "/service-worker.js"]) {
    expect(await fetchHeaders(server.url + path, "br, gzip")).toMatchObject({ "cache-control": "no-cache" });
  }
});

test("a missing script or asset is a 404, not the page", async ({ server }) => {
  for (const path of ["/_expo/static/js/web/missing.js", "/assets/missing.ttf"]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
});

test("offline, a reload shows the saved Home, and screens open for the first time", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple();
  await createMemory(userA, { text: "The last ferry" });
  await sendMessage(await userB.openSocket(), "On my way");
  const page = await openApp(userA, "/", { serviceWorkers: "allow" });
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return (
      navigator.serviceWorker.controller && storedText.includes("The last ferry") && storedText.includes("On my way")
    );
  });
  const session = await page.context().newCDPSession(page);
  await session.send("Network.clearBrowserCache");
  await page.context().setOffline(true);

  await page.reload();

  await expect(getVisibleText(page, "The last ferry")).toBeVisible();
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await openTab(page, "Chat");
  await expect(getMessage(page, "On my way")).toBeVisible();
});

test("a reload opens the saved app when the page request stalls or a proxy answers 502", async ({ openApp }) => {
  const page = await openApp(null, "/sign-in", { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  for (const handleRequest of [() => undefined, (route) => route.fulfill({ status: 502, body: "Bad Gateway" })]) {
    await page.context().route("**/sign-in", handleRequest);
    await page.reload();
    await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  }
});
