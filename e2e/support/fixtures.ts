import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from "@moonthread/backend/test/support/testServer";
import { api } from "@moonthread/core";
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";

import { createStorageState } from "./storageState";

/** Chromium logs every 4xx, every request made offline and a blocked service worker; tests cause these on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to|Service Worker registration blocked)/;

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server with its own database, serving the exported web app. */
  server: TestServer;
  /** Opens the app in a new browser context, signed in as `user` unless that is null. */
  openApp(user: TestUser | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  async openApp({ browser, server }, provide, testInfo) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];
    await provide(async (user, path = "/", options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        timezoneId: "UTC",
        reducedMotion: "reduce",
        // The worker would download the whole app again in every test.
        serviceWorkers: "block",
        storageState: user ? createStorageState(server.url, user.token, await user.call(api.getMe)) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => consoleProblems.push(String(error.error().stack ?? error.error())));
      context.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      const pages = contexts.flatMap((context) => context.pages());
      await Promise.allSettled(
        pages.map((page, index) => page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) })),
      );
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, "browser console errors and warnings").toEqual([]);
  },
});

export { expect };
