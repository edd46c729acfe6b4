import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { findRow } from "../support/obligations.ts";
import { createApiClient, startTestServer } from "../support/test-server.ts";

async function startServer(options) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

test("a restored dump serves everything that the original did", async () => {
  const original = await startServer();
  const account = await original.createAccount();
  const { corporation, obligations } = await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
  await account.callApi("POST", `/corporations/${corporation.id}/events`, {
    type: "annual_meeting",
    date: "2026-06-15",
  });
  await account.callApi("PUT", `/obligations/${obligations[0].id}`, { done: true, note: "No. 4471" });

  const restored = await startServer({
    dump: execFileSync("pg_dump", ["--no-owner", original.settings.databaseUrl]),
  });
  const request = createApiClient(restored.url, account.token);
  for (const path of ["/sync", ...obligations.map(({ id }) => `/obligations/${id}`)]) {
    expect((await request("GET", path)).body).toEqual(await account.callApi("GET", path));
  }
});

// The fixture is never regenerated: every later release must open it.
test("a database of release 1.0.0 opens whole", async () => {
  const server = await startServer({ dump: readFileSync("test/fixtures/database-1.0.0.sql") });
  const { token, user } = (
    await server.request("POST", "/auth/login", {
      email: "fixture@example.com",
      password: "correct horse battery",
    })
  ).body;
  const request = createApiClient(server.url, token);
  const [corporation] = (await request("GET", "/corporations")).body.corporations;
  const { obligations, events } = (await request("PUT", `/corporations/${corporation.id}`, corporation)).body;
  const { reminders } = (await request("GET", `/obligations/${findRow(obligations, "fed.annual-return").id}`))
    .body;

  expect(user.reminderLeadDays).toEqual([14, 2]);
  expect(corporation).toMatchObject({
    legalName: "Érable & Fils inc.",
    businessNumber: "123456782",
    delegatedRules: ["fed.isc-review"],
  });
  expect(events).toMatchObject([{ type: "annual_meeting", date: "2026-06-15", note: "By resolution" }]);
  expect(findRow(obligations, "cra.t2-return")).toMatchObject({
    dueDate: "2027-06-30",
    status: "done",
    filedDate: "2027-01-05",
    note: "No. 4471",
  });
  expect(reminders.map((reminder) => reminder.sendAt)).toEqual([
    "2027-04-30T12:00:00.000Z",
    "2027-05-12T12:00:00.000Z",
  ]);
});
