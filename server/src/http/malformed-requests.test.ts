import fc from "fast-check";
import { expect } from "vitest";
import { dumpDatabase } from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { buildProfile } from "../../../test/support/profiles.ts";
import { listSampleRequests, sendSampleRequest } from "../../../test/support/route-table.ts";

const SEED = 20270108;
const DEEPLY_NESTED_JSON = "[".repeat(20_000) + "]".repeat(20_000);
const PLACEHOLDER = "placeholder";

/** Returns strings that the field `name` must refuse, whatever its other rules. */
function listMalformedStrings(name) {
  return [
    "with a \0 character",
    "x".repeat(5_000),
    ...(/(^id|Id)$/.test(name) ? ["1", "' or 1=1 --"] : []),
    ...(/(^date|Date|YearEnd)$/.test(name) ? ["0001-01-01", "0000-00-00", "2027-02-30", "12027-01-01"] : []),
  ];
}

/** Returns JSON texts that the body field `name`, of the yup type `type`, must refuse. */
function listMalformedJson(name, type) {
  const valuesByType = {
    string: [7, true, ["text"], "an unpaired \ud800 surrogate"],
    number: ["7", 1.5, -1, 1e308],
    boolean: ["true", 1],
    array: [[null], [{}], ["\0"], Array(50_000).fill({})],
  };
  const values = [
    { length: 1, toString: null },
    ...listMalformedStrings(name),
    ...(valuesByType[type] ?? []),
  ];
  return [DEEPLY_NESTED_JSON, ...values.map((value) => JSON.stringify(value))];
}

/** Yields `request` with one field made malformed at a time. */
function* generateMalformedRequests(request) {
  for (const location of ["params", "querystring"]) {
    for (const field of Object.keys(request.schema[location]?.fields ?? {})) {
      for (const value of listMalformedStrings(field)) {
        yield { ...request, field, value, [location]: { ...request[location], [field]: value } };
      }
    }
  }
  for (const [field, { type }] of Object.entries(request.schema.body?.fields ?? {})) {
    // JSON.stringify overflows the stack on deep nesting, so the value is inserted as text.
    const template = JSON.stringify({ ...request.body, [field]: PLACEHOLDER });
    for (const value of listMalformedJson(field, type)) {
      yield { ...request, field, value, bodyText: template.replace(`"${PLACEHOLDER}"`, value) };
    }
  }
  if (!request.schema.body) return;
  for (const value of ["", "null", "7", '"text"', "[]", "{", '{"__proto__":{}}', DEEPLY_NESTED_JSON]) {
    yield { ...request, field: "body", value, bodyText: value, contentType: "application/json" };
  }
}

test(
  "on every route, a malformed field is a 4xx that names it and changes nothing",
  { timeout: 180_000 },
  async ({ server, account }) => {
    const sampleRequests = await listSampleRequests(server, account);
    const rowsBefore = await dumpDatabase(server.db);
    for (const request of sampleRequests.flatMap((sample) => [...generateMalformedRequests(sample)])) {
      const { status, body } = await sendSampleRequest(server, account.token, request);
      const description = `${request.name} with ${request.field} = ${request.value.slice(0, 40)}`;
      expect.soft(String(status), description).toMatch(/^4/);
      expect
        .soft(
          Object.keys(body.fields ?? {}).map((path) => path.split("[")[0]),
          description,
        )
        .toContain(request.field);
    }
    expect(await dumpDatabase(server.db)).toEqual(rowsBefore);
  },
);

test(
  "on every route, random values in the body never cause a 500",
  { timeout: 180_000 },
  async ({ server, account }) => {
    const arbitraryDate = fc
      .date({ min: new Date("0001-01-01"), max: new Date("9999-12-31"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const boundaryValues = fc.constantFrom(null, "", " ", [], 0, true, "1800-01-01", "9999-12-31");
    const arbitraryValue = fc.oneof(
      boundaryValues,
      arbitraryDate,
      fc.string({ unit: "binary" }),
      fc.jsonValue(),
    );
    const requests = (await listSampleRequests(server, account)).filter(({ body }) => body);
    for (const request of requests) {
      const fields = Object.keys(request.schema.body.fields);
      const arbitraryChanges = fc.dictionary(fc.constantFrom(...fields, "unknown"), arbitraryValue, {
        minKeys: 1,
        maxKeys: 2,
      });
      for (const changes of fc.sample(arbitraryChanges, { seed: SEED, numRuns: 12 * fields.length })) {
        const { status } = await sendSampleRequest(server, account.token, {
          ...request,
          body: { ...request.body, ...changes },
        });
        expect.soft(status, `${request.name} with ${JSON.stringify(changes)}`).toBeLessThan(500);
      }
    }
  },
);

test("an oversized list is refused as a whole, without validating its items", async ({ account }) => {
  const { body } = await account.request(
    "POST",
    "/corporations",
    buildProfile({ registrations: Array(300_000).fill({}) }),
  );
  expect(body.fields).toEqual({ registrations: "There are too many items." });
});
