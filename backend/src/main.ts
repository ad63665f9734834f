import { createAssistantProvider } from "./assistant/provider";
import { systemClock } from "./clock";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/mailer";
import { socketPushSender } from "./notifications/socketPushSender";
import { startServer } from "./server";
import { readSettings } from "./settings/settings";
import { reportStartupError } from "./settings/StartupError";

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.operations.logLevel);
  const server = await startServer(settings, {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    pushSender: socketPushSender,
    assistantProvider: createAssistantProvider(settings.assistant),
  });
  logger.info({ host: settings.host, port: server.port }, "server started");
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
} catch (error) {
  reportStartupError(error);
}
