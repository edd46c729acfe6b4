import { fileURLToPath } from "node:url";
import { SYSTEM_CLOCK } from "./clock.ts";
import { createSmtpMailer } from "./mail/mailer.ts";
import { startService, waitForShutdownSignal } from "./service.ts";
import { readSettings, SettingsError } from "./settings.ts";
import { createGatewaySmsSender } from "./sms/sms-sender.ts";

const WEB_DIRECTORY = fileURLToPath(new URL("../../app/dist", import.meta.url));

try {
  const settings = readSettings(process.env);
  const mailer = createSmtpMailer(settings);
  const service = await startService(
    { settings, mailer, sms: createGatewaySmsSender(mailer, settings), clock: SYSTEM_CLOCK },
    WEB_DIRECTORY,
  );
  await waitForShutdownSignal();
  await service.stop();
} catch (error) {
  console.error(error instanceof SettingsError ? `Jalon cannot start:\n${error.message}` : error);
  process.exit(1);
}
