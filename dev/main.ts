import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { SYSTEM_CLOCK } from "../server/src/clock.ts";
import { createSmtpMailer } from "../server/src/mail/mailer.ts";
import { startService, waitForShutdownSignal } from "../server/src/service.ts";
import { readSettings, type Settings, SettingsError } from "../server/src/settings.ts";
import { startMailboxPage } from "./mailbox-page.ts";
import { startMailbox } from "./mailbox.ts";
import { ensureDatabase, PostgresUnavailableError } from "./postgres.ts";
import { seedDatabase, TEST_LOGIN } from "./seed.ts";
import { createLocalSmsSender } from "./sms.ts";
import { loadSavedWording } from "./wording.ts";

const WEB_DIRECTORY = fileURLToPath(new URL("mobile/dist", import.meta.url));

/** Checked before the app is rebuilt, which would otherwise replace the files that a first run is serving. */
async function checkPortIsFree({ host, port }: Settings): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch((error: Error) => {
    throw new SettingsError(
      `${error.message}\nJalon may be running already. Stop it, or set PORT to another port.`,
    );
  });
  await once(probe.close(), "close");
}

async function runDevelopmentService(): Promise<void> {
  const databaseUrl = await ensureDatabase("jalon_dev");
  const mailbox = await startMailbox();
  const settings = readSettings({
    // The test login is public, so only this machine may connect unless HOST says otherwise.
    HOST: "localhost",
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Jalon <jalon@example.com>",
    SECRET_KEY: "development-secret-key-for-jalon-dev",
  });
  await checkPortIsFree(settings);

  console.log("Building the app (about half a minute the first time)…");
  await promisify(execFile)("npm", ["run", "build", "--workspace", "dev/mobile"]);
  const service = await startService(
    { settings, mailer: createSmtpMailer(settings), sms: createLocalSmsSender(mailbox), clock: SYSTEM_CLOCK },
    WEB_DIRECTORY,
  );
  await seedDatabase(service.dependencies);
  console.log(await loadSavedWording(service.dependencies.db, process.env.LAW_DIR));
  const mailboxPage = await startMailboxPage(mailbox);
  console.log(`
Jalon is running at ${settings.publicUrl}
  Email:    ${TEST_LOGIN.email}
  Password: ${TEST_LOGIN.password}
  Mailbox:  ${mailboxPage.url}
Press Ctrl-C to stop.`);

  await waitForShutdownSignal();
  await service.stop();
  mailboxPage.stop();
  await mailbox.stop();
}

try {
  await runDevelopmentService();
} catch (error) {
  console.error(
    error instanceof PostgresUnavailableError || error instanceof SettingsError ? error.message : error,
  );
  process.exit(1);
}
