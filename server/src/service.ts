import { createDatabase, createPool } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import type { Dependencies } from "./dependencies.ts";
import { createServer } from "./server.ts";
import { startWorker } from "./worker.ts";

export interface Service {
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the API, the website and the worker. */
export async function startService(parts: Omit<Dependencies, "db">, webDirectory: string): Promise<Service> {
  const { settings, mailer } = parts;
  await migrateDatabase(settings.databaseUrl);
  const dependencies = { ...parts, db: createDatabase(createPool(settings.databaseUrl)) };
  const server = createServer(dependencies, webDirectory);
  // Otherwise a keep-alive connection whose request finishes during shutdown stays open until its timeout.
  server.addHook("onResponse", async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });
  await server.listen({ host: settings.host, port: settings.port });
  const worker = await startWorker(dependencies, server.log);
  return {
    dependencies,
    stop: async () => {
      await Promise.all([server.close(), worker.stop()]);
      mailer.close();
      await dependencies.db.destroy();
    },
  };
}

/** The listeners stay, because npm forwards a terminal's SIGINT and the repeat must not end the shutdown. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on("SIGINT", () => resolve());
    process.on("SIGTERM", () => resolve());
  });
}
