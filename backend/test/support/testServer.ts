import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { api } from "@moonthread/core";

import { createAssistantProvider } from "../../src/assistant/provider";
import type { ServerDependencies } from "../../src/context";
import { createLogger } from "../../src/logger";
import type { Mail } from "../../src/mail/mailer";
import { socketPushSender } from "../../src/notifications/socketPushSender";
import { startServer } from "../../src/server";
import { readSettings } from "../../src/settings/settings";
import { createTestDatabase } from "./database";
import { findFreePort } from "./freePort";
import { pairUsers } from "./pairUsers";
import { TestClient } from "./TestClient";
import { TestClock } from "./TestClock";
import { waitUntil } from "./waitUntil";

export interface TestServerOptions {
  /** Overrides settings. With `DATABASE_URL` or `MEDIA_DIR`, the server uses that one and leaves it in place. */
  environment?: Record<string, string | undefined>;
  dependencies?: Partial<ServerDependencies>;
  clock?: TestClock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["signIn"]>>;

/** Starts the real server on loopback, with its own database and media directory, a test clock and a mail recorder. */
export async function startTestServer({ clock = new TestClock(), ...options }: TestServerOptions = {}) {
  const ownDatabase = options.environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const ownMediaDirectory = await mkdtemp(join(tmpdir(), "moonthread-media-"));
  const port = options.environment?.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  /** Pass it to another `startTestServer` for a second process on the same data. */
  const sharedEnvironment = {
    DATABASE_URL: ownDatabase?.url,
    MEDIA_DIR: ownMediaDirectory,
    MASTER_KEY: randomBytes(32).toString("base64"),
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "moonthread@example.com",
    RATE_LIMIT_SCALE: "1000",
    ...options.environment,
  };
  const sentMails: Mail[] = [];
  const settings = readSettings({ PORT: port, PUBLIC_URL: url, ...sharedEnvironment });
  const server = await startServer(
    settings,
    {
      clock,
      logger: createLogger("error"),
      mailer: { sendMail: async (mail) => void sentMails.push(mail) },
      pushSender: socketPushSender,
      assistantProvider: createAssistantProvider(settings.assistant),
      ...options.dependencies,
    },
    { schedulesRecurringJobs: false },
  );
  const anonymousClient = new TestClient(url);

  function readSignInCode(email: string) {
    const code = sentMails.findLast((mail) => mail.to === email)?.text.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`no sign-in code was mailed to ${email}`);
    return code;
  }

  /** Opens a new session, so a second call with the same address is a second device. */
  async function signIn(email: string, timeZone?: string) {
    await anonymousClient.call(api.requestEmailCode, { body: { email } });
    const { token, user } = await anonymousClient.call(api.verifyEmailCode, {
      body: { email, code: readSignInCode(email), timeZone },
    });
    return Object.assign(new TestClient(url, token), { id: user.id, email });
  }

  async function createUser(nickname = "Cleo", { email = `${randomUUID()}@example.com`, timeZone = "UTC" } = {}) {
    const user = await signIn(email, timeZone);
    await user.call(api.updateMe, { body: { nickname } });
    return user;
  }

  async function createCouple(startDate?: string) {
    const [userA, userB] = await Promise.all([createUser("Mei"), createUser("Jun")]);
    const couple = await pairUsers(userA, userB, startDate);
    return { userA, userB, coupleId: couple.id };
  }

  /** Waits until the job queue is empty, and throws if a job has failed. */
  async function waitForJobs() {
    await waitUntil("an empty job queue", async () => {
      const { rows } = await server.context.pool.query("SELECT task_identifier, last_error FROM graphile_worker.jobs");
      const failedJob = rows.find((row) => row.last_error);
      if (failedJob) throw new Error(`job ${failedJob.task_identifier} failed: ${failedJob.last_error}`);
      return rows.length === 0;
    });
  }

  /** Runs a recurring job now, and waits for the jobs that it enqueues. */
  async function runRecurringJob(name: string) {
    const handler = server.registry.jobHandlers.get(name);
    if (!handler) throw new Error(`no job is named ${name}`);
    await handler.run({});
    await waitForJobs();
  }

  async function stop() {
    await server.stop();
    await ownDatabase?.drop();
    await rm(ownMediaDirectory, { recursive: true, force: true });
  }

  return {
    url,
    clock,
    sentMails,
    sharedEnvironment,
    anonymousClient,
    context: server.context,
    registry: server.registry,
    readSignInCode,
    signIn,
    createUser,
    pairUsers,
    createCouple,
    waitForJobs,
    runRecurringJob,
    stop,
  };
}
