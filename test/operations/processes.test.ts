import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { startMailbox } from "../../dev/mailbox.ts";
import { dropDatabase, ensureDatabase } from "../../dev/postgres.ts";
import { buildProfile } from "../support/profiles.ts";
import { startServerProcess } from "../support/server-process.ts";
import { signUp } from "../support/sign-up.ts";
import { createApiClient } from "../support/test-server.ts";

test("production refuses to start without its settings, and names each", () => {
  const { status, stderr } = spawnSync(process.execPath, ["--import", "tsx", "server/src/main.ts"], {
    env: {},
    encoding: "utf8",
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is not set)/g).sort()).toEqual([
    "DATABASE_URL",
    "MAIL_FROM",
    "PUBLIC_URL",
    "SECRET_KEY",
    "SMTP_URL",
  ]);
});

describe("two processes started at once on an empty database", () => {
  const databaseName = `jalon_test_${randomUUID().replaceAll("-", "")}`;
  let databaseUrl, mailbox, processes, clients;

  beforeAll(async () => {
    [databaseUrl, mailbox] = await Promise.all([ensureDatabase(databaseName), startMailbox()]);
    processes = await Promise.all(
      [1, 2].map(() => startServerProcess({ databaseUrl, smtpUrl: mailbox.smtpUrl })),
    );
    const token = await signUp(processes[0].url, mailbox);
    clients = processes.map(({ url }) => createApiClient(url, token));
  });

  afterAll(async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    await mailbox.stop();
    await dropDatabase(databaseName);
  });

  test("give the calendar of a single process after simultaneous edits through both", async () => {
    const path = `/corporations/${(await clients[0]("POST", "/corporations", buildProfile())).body.corporation.id}`;
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        clients[index % 2]("PUT", path, buildProfile({ fiscalYearEndDay: index + 1 })),
      ),
    );

    const { body: edited } = await clients[1]("GET", path);
    const { body: expected } = await clients[0]("POST", "/corporations", {
      ...edited.corporation,
      id: undefined,
    });
    const describeRows = ({ obligations }) =>
      obligations.map((row) => `${row.dueDate} ${row.ruleCode} ${row.status}`);
    expect(describeRows(edited)).toEqual(describeRows(expected));
  });

  test("finish a request in progress when told to stop", async () => {
    const { corporation } = (await clients[0]("POST", "/corporations", buildProfile())).body;
    const lockHolder = new pg.Client(databaseUrl);
    await lockHolder.connect();
    await lockHolder.query("begin; select id from corporations for update");
    const response = clients[1](
      "PUT",
      `/corporations/${corporation.id}`,
      buildProfile({ legalName: "Renamed Inc." }),
    );
    const isRequestBlocked = async () =>
      (await lockHolder.query("select pid from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))"))
        .rowCount > 0;
    await vi.waitUntil(isRequestBlocked, { timeout: 20_000 });

    const exitCode = processes[1].stop();
    const isClosing = () =>
      fetch(`${processes[1].url}/api/health`).then(
        (health) => !health.ok,
        () => true,
      );
    await vi.waitUntil(isClosing, { timeout: 20_000 });
    await lockHolder.end();
    expect([(await response).status, await exitCode]).toEqual([200, 0]);
  });
});
