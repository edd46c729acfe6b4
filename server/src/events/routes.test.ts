import { randomUUID } from "node:crypto";
import { JURISDICTIONS } from "@jalon/contract";
import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";

async function createEventsPath(account, overrides) {
  const { corporation } = await account.addCorporation(overrides);
  return `/corporations/${corporation.id}/events`;
}

test.for(JURISDICTIONS)(
  "acceptance check 6: a meeting dated yesterday sets the next one in %s",
  async (jurisdiction, { account }) => {
    const path = await createEventsPath(account, { jurisdiction });
    const { changes } = await account.callApi("POST", path, { type: "annual_meeting", date: "2027-01-06" });
    expect(changes).toContainEqual(
      expect.objectContaining({
        kind: "added",
        ruleCode: expect.stringMatching(/\.annual-meeting$/),
        dueDate: "2028-04-06",
      }),
    );
  },
);

test("an event that starts no deadline reports no changes", async ({ account }) => {
  const path = await createEventsPath(account, { jurisdiction: "BC" });
  expect(
    (await account.callApi("POST", path, { type: "office_change", date: "2027-01-04" })).changes,
  ).toEqual([]);
});

test("editing an event reports the deadline that moved", async ({ account }) => {
  const { event } = await account.callApi("POST", await createEventsPath(account, { jurisdiction: "AB" }), {
    type: "director_change",
    date: "2027-01-04",
  });
  const { changes } = await account.callApi("PUT", `/events/${event.id}`, { ...event, date: "2027-01-05" });
  expect(changes).toMatchObject([{ kind: "moved", previousDueDate: "2027-01-19", dueDate: "2027-01-20" }]);
});

test("deleting an event reports the deadline that went", async ({ account }) => {
  const { event } = await account.callApi("POST", await createEventsPath(account, { jurisdiction: "AB" }), {
    type: "director_change",
    date: "2027-01-04",
  });
  expect((await account.callApi("DELETE", `/events/${event.id}`)).changes).toMatchObject([
    { kind: "removed", ruleCode: "ab.director-change" },
  ]);
});

test("a repeated request with a client id saves one event", async ({ account }) => {
  const path = await createEventsPath(account);
  const input = { id: randomUUID(), type: "director_change", date: "2027-01-04" };
  const [{ event }] = await Promise.all([
    account.callApi("POST", path, input),
    account.callApi("POST", path, input),
  ]);
  expect((await account.callApi("GET", `/corporations/${event.corporationId}`)).events).toEqual([event]);
});

test.for([
  [{ date: "2027-01-08" }, "date"],
  [{ date: "2019-03-14" }, "date"],
  [{ forYearEnd: "2026-06-30" }, "forYearEnd"],
  [{ forYearEnd: "2027-12-31" }, "forYearEnd"],
  [{ note: "x".repeat(501) }, "note"],
])("rejects an invalid meeting and names the field (%#)", async ([overrides, field], { account }) => {
  const { status, body } = await account.request("POST", await createEventsPath(account), {
    type: "annual_meeting",
    date: "2027-01-06",
    ...overrides,
  });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});
