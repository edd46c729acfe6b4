import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { buildEntry, importFiles } from "../../../test/support/law.ts";
import { findRow } from "../../../test/support/obligations.ts";

const ENTRY = buildEntry();
const WORDING = { en: { text: ENTRY.text, copyUrl: ENTRY.url, copyDate: null, currentTo: null } };

test.beforeEach(async ({ server }) => {
  await importFiles(server.db, { "wording/CA_FED.json": [ENTRY] });
});

test.for([
  ["GET", undefined],
  ["PUT", { done: true }],
])("%s /obligations/:id returns the rule with its wording", async ([method, body], { account }) => {
  const { obligations } = await account.addCorporation();
  const { rule } = await account.callApi(
    method,
    `/obligations/${findRow(obligations, "fed.annual-return").id}`,
    body,
  );
  expect(rule.sources.map(({ wording }) => wording)).toEqual([WORDING, {}, {}, {}]);
});

test("GET /sync returns each rule with its wording", async ({ account }) => {
  const { rules } = await account.callApi("GET", "/sync");
  expect(rules.find(({ code }) => code === "fed.annual-return").sources[0].wording).toEqual(WORDING);
});

test.for([
  ["the same wording", 304, [ENTRY]],
  ["amended wording", 200, [buildEntry({ text: "Count the hives twice." })]],
  ["a new currency date", 200, [buildEntry({ currentTo: "2027-01-01" })]],
  ["no wording", 200, []],
])(
  "after an import of %s, a conditional sync returns %i",
  async ([, expectedStatus, entries], { server, account }) => {
    const { headers } = await account.request("GET", "/sync");
    await importFiles(server.db, { "wording/CA_FED.json": entries });
    const response = await account.request("GET", "/sync", undefined, {
      "if-none-match": headers.get("etag"),
    });
    expect(response.status).toBe(expectedStatus);
  },
);
