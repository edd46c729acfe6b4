import { createDatabase, createPool } from "../../server/src/db/database.ts";
import { createSmtpMailer } from "../../server/src/mail/mailer.ts";
import { startWorker } from "../../server/src/worker.ts";

// Runs the real worker with its clock stopped at `instant`, in a process that a test can kill.
const { settings, instant } = JSON.parse(process.env.WORKER_OPTIONS);
await startWorker(
  {
    settings,
    db: createDatabase(createPool(settings.databaseUrl)),
    mailer: createSmtpMailer(settings),
    clock: { now: () => new Date(instant) },
  },
  console,
);
