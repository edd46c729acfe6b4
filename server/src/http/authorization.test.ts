import { expect } from "vitest";
import { dumpDatabase } from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { listSampleRequests, sendSampleRequest } from "../../../test/support/route-table.ts";

const PUBLIC_API_ROUTES = [
  "GET /api/health",
  "POST /api/auth/forgot-password",
  "POST /api/auth/login",
  "POST /api/auth/mfa",
  "POST /api/auth/register",
  "POST /api/auth/reset-password",
  "POST /api/auth/verify",
];

function hasResourceId({ name, params, body }) {
  if (PUBLIC_API_ROUTES.includes(name)) return false;
  return Object.keys({ ...params, ...body }).some((field) => ["id", "ids", "challengeId"].includes(field));
}

test.for([
  ["no token", undefined],
  ["an unknown token", "unknown"],
])("with %s, every API route but the public ones is a 401", async ([, token], { server, account }) => {
  const openRouteNames = [];
  for (const request of await listSampleRequests(server, account)) {
    const { status, body } = await sendSampleRequest(server, token, request);
    const isRefused = status === 401 && body.code === "unauthorized";
    if (request.url.startsWith("/api/") && !isRefused) openRouteNames.push(request.name);
  }
  expect(openRouteNames.sort()).toEqual(PUBLIC_API_ROUTES);
});

test("every path parameter has a schema", ({ server }) => {
  for (const { url, schema } of server.routes) {
    expect(Object.keys(schema?.params?.fields ?? {}), url).toEqual(url.match(/(?<=:)\w+/g) ?? []);
  }
});

test("another user's id is a 404 on every route, and changes nothing", async ({ server, account }) => {
  const requests = (await listSampleRequests(server, account)).filter(hasResourceId);
  const stranger = await server.createAccount();
  const rowsBefore = await dumpDatabase(server.db);
  for (const request of requests) {
    const response = await sendSampleRequest(server, stranger.token, request);
    expect.soft(response, request.name).toMatchObject({ status: 404, body: { code: "not_found" } });
  }
  expect(await dumpDatabase(server.db)).toEqual(rowsBefore);
});

test("the owner's id is found on every route", async ({ server, account }) => {
  const routeNames = (await listSampleRequests(server, account))
    .filter(hasResourceId)
    .map(({ name }) => name);
  expect(routeNames).toContain("DELETE /api/events/:id");
  for (const routeName of routeNames) {
    // Some routes delete their resource, so each gets new ones.
    const request = (await listSampleRequests(server, account)).find(({ name }) => name === routeName);
    expect.soft((await sendSampleRequest(server, account.token, request)).status, routeName).not.toBe(404);
  }
});

test("a client-generated id cannot overwrite another user's corporation or event", async ({
  server,
  account,
}) => {
  const ownerIds = new Set(
    (await listSampleRequests(server, account)).flatMap(({ params }) => params.id ?? []),
  );
  const stranger = await server.createAccount();
  const requests = (await listSampleRequests(server, stranger)).filter(
    ({ schema }) => schema.body?.fields?.id,
  );
  const dataBefore = await account.callApi("GET", "/sync");
  for (const request of requests) {
    for (const id of ownerIds) {
      const { status } = await sendSampleRequest(server, stranger.token, {
        ...request,
        body: { ...request.body, id },
      });
      expect.soft(status, request.name).toBeLessThan(500);
    }
  }
  expect(await account.callApi("GET", "/sync")).toEqual(dataBefore);
});

test("no list or export holds another user's data", async ({ server, account }) => {
  const { corporation } = await account.addCorporation({ legalName: "Confidential Holdings Inc." });
  const stranger = await server.createAccount();
  const requests = (await listSampleRequests(server, stranger)).filter(({ method }) => method === "GET");
  for (const request of requests) {
    const { body } = await sendSampleRequest(server, stranger.token, request);
    expect
      .soft(JSON.stringify(body), request.name)
      .not.toMatch(new RegExp(`Confidential Holdings|${corporation.id}|${account.user.id}`));
  }
});
