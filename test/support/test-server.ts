import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { hash } from "@node-rs/argon2";
import { startMailbox } from "../../dev/mailbox.ts";
import { dropDatabase, ensureDatabase } from "../../dev/postgres.ts";
import { createSession } from "../../server/src/accounts/sessions.ts";
import { createUser } from "../../server/src/accounts/users.ts";
import { createDatabase, createPool } from "../../server/src/db/database.ts";
import { migrateDatabase } from "../../server/src/db/migrate.ts";
import { createSmtpMailer } from "../../server/src/mail/mailer.ts";
import { createServer } from "../../server/src/server.ts";
import { readSettings } from "../../server/src/settings.ts";
import { createGatewaySmsSender } from "../../server/src/sms/sms-sender.ts";
import { generateEmail } from "./accounts.ts";
import { buildProfile, TODAY } from "./profiles.ts";

const PASSWORD = "correct horse battery";
const passwordHash = hash(PASSWORD);

/** Test sessions are created at this instant, so that moving the clock does not expire them. */
const FAR_FUTURE = new Date("2100-01-01");

/** A clock that stands still until it is set. `setDate` picks noon or 13:00 in Toronto. */
function createTestClock() {
  let instant;
  const clock = {
    now: () => new Date(instant),
    setInstant: (value) => (instant = value),
    setDate: (date) => (instant = `${date}T17:00:00Z`),
  };
  clock.setDate(TODAY);
  return clock;
}

/** Returns `request(method, path, body?, headers?)`, which calls `/api` and resolves to `{status, body, headers}`. */
export function createApiClient(url, token) {
  return async (method, path, body, headers = {}) => {
    const isJson = body !== undefined && !headers["content-type"];
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? await response.json() : await response.text(),
    };
  };
}

async function createAccount({ db, clock, settings }, { email = generateEmail(), language = "en" } = {}) {
  const user = await createUser(db, { email, passwordHash: await passwordHash, language }, clock.now());
  const token = await createSession(db, user.id, FAR_FUTURE);
  const request = createApiClient(settings.publicUrl, token);

  /** As `request`, but resolves to the body and throws unless the status is 2xx. */
  async function callApi(method, path, body) {
    const response = await request(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  const addCorporation = (overrides) => callApi("POST", "/corporations", buildProfile(overrides));
  return { user, email, password: PASSWORD, token, request, callApi, addCorporation };
}

function restoreDump(databaseUrl, dump) {
  execFileSync("psql", ["--single-transaction", "--set", "ON_ERROR_STOP=1", "--file", "-", databaseUrl], {
    input: dump,
  });
}

/** Starts the real server on loopback with its own database, mailbox and clock. No worker runs. */
export async function startTestServer({ webDirectory, environment, dump } = {}) {
  const databaseName = `jalon_test_${randomUUID().replaceAll("-", "")}`;
  const mailbox = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(databaseName),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Jalon <jalon@example.com>",
    PUBLIC_URL: "http://127.0.0.1",
    SECRET_KEY: randomUUID(),
    SMS_GATEWAY: "{number}@sms.example.com",
    LOG_LEVEL: "error",
    ...environment,
  });
  if (dump) restoreDump(settings.databaseUrl, dump);
  await migrateDatabase(settings.databaseUrl);
  const db = createDatabase(createPool(settings.databaseUrl));
  const mailer = createSmtpMailer(settings);
  const sms = createGatewaySmsSender(mailer, settings);
  const dependencies = { db, settings, clock: createTestClock(), mailer, sms };
  const httpServer = createServer(dependencies, webDirectory);
  const routes = [];
  httpServer.addHook("onRoute", (route) => void routes.push(route));
  // The port is known only after listening.
  settings.publicUrl = await httpServer.listen({ host: "127.0.0.1", port: 0 });
  return {
    ...dependencies,
    dependencies,
    url: settings.publicUrl,
    mailbox,
    routes,
    request: createApiClient(settings.publicUrl),
    createAccount: (options) => createAccount(dependencies, options),
    stop: async () => {
      httpServer.server.closeAllConnections();
      await httpServer.close();
      dependencies.mailer.close();
      await Promise.all([mailbox.stop(), db.destroy()]);
      await dropDatabase(databaseName);
    },
  };
}
