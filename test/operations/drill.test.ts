import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { startMailbox } from "../../dev/mailbox.ts";
import { SERVER_BIN_DIRECTORY, startPostgresCluster } from "../support/postgres-cluster.ts";
import { buildProfile } from "../support/profiles.ts";
import { startServerProcess } from "../support/server-process.ts";
import { signUp } from "../support/sign-up.ts";
import { createApiClient } from "../support/test-server.ts";

const WRITERS_PER_PROCESS = 3;
const MAX_WRITES_PER_WRITER = 300;
const RETRY_DELAY_MS = 200;

/** Adds corporations through each client until `stop`, and records those that were acknowledged. */
function startLoad(clients) {
  const acknowledgedIds = [];
  let isRunning = true;
  async function runWriter(request) {
    for (let count = 0; isRunning && count < MAX_WRITES_PER_WRITER; count++) {
      const id = randomUUID();
      const response = await request("POST", "/corporations", buildProfile({ id })).catch(() => undefined);
      if (response?.status === 201) acknowledgedIds.push(id);
      else await setTimeout(RETRY_DELAY_MS);
    }
  }
  const writers = clients.flatMap((request) =>
    Array.from({ length: WRITERS_PER_PROCESS }, () => runWriter(request)),
  );
  return {
    acknowledgedIds,
    waitForWrites: (writeCount) => {
      const expectedCount = acknowledgedIds.length + writeCount;
      return vi.waitUntil(() => acknowledgedIds.length >= expectedCount, { timeout: 40_000 });
    },
    stop: () => {
      isRunning = false;
      return Promise.all(writers);
    },
  };
}

test.skipIf(!SERVER_BIN_DIRECTORY)(
  "no acknowledged write is lost when an API process is killed and PostgreSQL restarts under load",
  { timeout: 180_000 },
  async () => {
    const [cluster, mailbox] = await Promise.all([startPostgresCluster(), startMailbox()]);
    onTestFinished(() => Promise.all([cluster.stop(), mailbox.stop()]));
    const processes = await Promise.all([1, 2].map(() => startServerProcess({ ...cluster, ...mailbox })));
    onTestFinished(() => Promise.all(processes.map(({ stop }) => stop("SIGKILL"))));
    const token = await signUp(processes[0].url, mailbox);
    const clients = processes.map(({ url }) => createApiClient(url, token));

    const load = startLoad(clients);
    await load.waitForWrites(30);
    await processes[0].stop("SIGKILL");
    await load.waitForWrites(30);
    await cluster.crashAndRestart();
    await load.waitForWrites(30);
    await load.stop();

    const { corporations } = (await clients[1]("GET", "/corporations")).body;
    const storedIds = new Set(corporations.map(({ id }) => id));
    expect(load.acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  },
);
