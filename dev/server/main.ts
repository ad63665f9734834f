// The dev entry: the real server on real PostgreSQL, with stand-ins for outside services, and Expo's dev server.
import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import { join, relative } from "node:path";

import { createAssistantProvider } from "@moonthread/backend/assistant/provider";
import { createLogger } from "@moonthread/backend/logger";
import { createSmtpMailer } from "@moonthread/backend/mail/mailer";
import { socketPushSender } from "@moonthread/backend/notifications/socketPushSender";
import { startServer } from "@moonthread/backend/server";
import { readSettings } from "@moonthread/backend/settings/settings";
import { StartupError } from "@moonthread/backend/settings/StartupError";
import { TestClock } from "@moonthread/backend/test/support/TestClock";
import { waitUntil } from "@moonthread/backend/test/support/waitUntil";

import { appUrl, findLanAddress, ports, toolsPageUrl } from "./addresses";
import { startAssistantStandIn } from "./assistantStandIn";
import { DEMO_PEOPLE } from "./demo/people";
import { seedDemo } from "./demo/seedDemo";
import { DATA_DIRECTORY, loadMasterKey, prepareDatabase } from "./localState";
import { startMailInbox } from "./mailInbox";
import { startOidcProvider } from "./oidcProvider";
import { startToolsPage } from "./toolsPage";

const PROJECT_ROOT = join(import.meta.dirname, "..");

function startExpo(): ChildProcess {
  // Expo refuses a public directory, or a link to one, outside its project root.
  const publicDirectory = join(DATA_DIRECTORY, "public");
  cpSync(join(PROJECT_ROOT, "../frontend/public"), publicDirectory, { recursive: true });
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [expoCli, "start", "--port", String(ports.app)], {
    cwd: PROJECT_ROOT,
    // Without standard input Expo leaves the terminal alone, so Ctrl-C reaches every process.
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(ports.api),
      EXPO_PUBLIC_FOLDER: relative(PROJECT_ROOT, publicDirectory),
    },
  });
}

async function isExpoListening(expo: ChildProcess): Promise<boolean> {
  if (expo.exitCode !== null) throw new StartupError(`Expo's dev server exited with code ${expo.exitCode}.`);
  const response = await fetch(`${appUrl}/status`).catch(() => undefined);
  return response !== undefined;
}

async function runDevEnvironment(): Promise<void> {
  console.log("Starting Moonthread. The first start also adds the demo data.");
  const publicUrl = `http://localhost:${ports.api}`;
  const oidcProvider = await startOidcProvider(ports.oidc, publicUrl);
  const assistantStandIn = process.env.AI_BASE_URL ? undefined : await startAssistantStandIn(ports.assistant);
  const settings = readSettings({
    ...oidcProvider.environment,
    ...assistantStandIn?.environment,
    PUBLIC_URL: publicUrl,
    WEB_ORIGINS: appUrl,
    // A phone on the same network must reach the API.
    HOST: "0.0.0.0",
    MASTER_KEY: loadMasterKey(),
    MEDIA_DIR: join(DATA_DIRECTORY, "media"),
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: "Moonthread <hello@example.com>",
    MODERATOR_EMAILS: DEMO_PEOPLE.ana.email,
    ...process.env,
    DATABASE_URL: await prepareDatabase(),
  });
  const inbox = await startMailInbox(ports.smtp);
  await startToolsPage(ports.toolsPage, inbox);
  const clock = new TestClock();
  const server = await startServer(settings, {
    clock,
    logger: createLogger("warn"),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    pushSender: socketPushSender,
    assistantProvider: createAssistantProvider(settings.assistant),
  });
  await seedDemo(server.context, `http://127.0.0.1:${server.port}`, clock);

  const expo = startExpo();
  for (const signal of ["SIGINT", "SIGTERM", "exit"]) process.on(signal, () => expo.kill());
  await waitUntil("Expo's dev server", () => isExpoListening(expo));
  const lanAddress = findLanAddress();
  console.log(`
Moonthread is running. Ctrl-C stops it.
  App in the browser      ${appUrl}
  Test logins and inbox   ${toolsPageUrl}
  Phone, with Expo Go     ${lanAddress ? `exp://${lanAddress}:${ports.app}` : "connect this computer to a network"}
`);
  await once(expo, "exit");
  await server.stop();
  process.exitCode = expo.exitCode ?? 0;
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
// The stand-ins hold no state, so exiting is their shutdown.
process.exit();
