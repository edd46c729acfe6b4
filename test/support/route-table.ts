import { randomUUID } from "node:crypto";
import { WRONG_PASSWORD } from "./accounts.ts";
import { buildProfile } from "./profiles.ts";

const CSV_FILE = { contentType: "text/csv", bodyText: "Legal name\nMaple Works Inc.\n" };
const EVENT = { type: "director_change", date: "2027-01-05" };

/** Gives `account` one of each resource. Returns a valid value for each path parameter and required body field. */
async function createSampleValues(account) {
  const { corporation, obligations } = await account.addCorporation();
  const { event } = await account.callApi("POST", `/corporations/${corporation.id}/events`, EVENT);
  const { challengeId } = await account.callApi("POST", "/me/mfa", {
    method: "authenticator",
    password: account.password,
  });
  return {
    idsByCollection: { corporations: corporation.id, events: event.id, obligations: obligations[0].id },
    valuesByField: {
      ...buildProfile(),
      ...EVENT,
      action: "done",
      archived: true,
      challengeId,
      code: "0",
      delegated: true,
      done: true,
      email: account.email,
      endpointId: randomUUID(),
      ids: [obligations[0].id],
      method: "authenticator",
      newPassword: WRONG_PASSWORD,
      password: WRONG_PASSWORD,
      platform: "ios",
      pushToken: "sample-push-token",
      ruleCode: obligations[0].ruleCode,
      token: corporation.feedToken,
    },
  };
}

function pickRequiredFields(routeName, schema, valuesByField) {
  const names = Object.keys(schema?.fields ?? {}).filter((name) => !schema.fields[name].spec.optional);
  const missingName = names.find((name) => valuesByField[name] === undefined);
  if (missingName) throw new Error(`createSampleValues has no value for "${missingName}" of ${routeName}`);
  return Object.fromEntries(names.map((name) => [name, valuesByField[name]]));
}

/** Returns a well-formed request on the resources of `account` for each route of the server's route table. */
export async function listSampleRequests(server, account) {
  const { idsByCollection, valuesByField } = await createSampleValues(account);
  return server.routes
    .filter(({ method }) => method !== "HEAD")
    .map(({ method, url, schema = {} }) => {
      const name = `${method} ${url}`;
      const id = idsByCollection[/(\w+)\/:id/.exec(url)?.[1]];
      const params = pickRequiredFields(name, schema.params, { ...valuesByField, id });
      const querystring = pickRequiredFields(name, schema.querystring, valuesByField);
      const body = schema.body?.fields && pickRequiredFields(name, schema.body, valuesByField);
      const takesFile = schema.body?.type === "mixed";
      return { name, method, url, schema, params, querystring, body, ...(takesFile && CSV_FILE) };
    });
}

/** Sends one of `listSampleRequests`. `bodyText` replaces the JSON of `body`. */
export async function sendSampleRequest(
  server,
  token,
  {
    method,
    url,
    params,
    querystring,
    body,
    bodyText = JSON.stringify(body),
    contentType = "application/json",
  },
) {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(querystring)}`, {
    method,
    headers: { "content-type": contentType, ...(token && { authorization: `Bearer ${token}` }) },
    body: bodyText,
  });
  const isJson = response.headers.get("content-type")?.includes("json");
  return { status: response.status, body: isJson ? await response.json() : await response.text() };
}
