import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { createServer } from "../server.ts";

const message = expect.any(String);

test.for([
  ["invalid JSON", 400, "application/json", "{"],
  ["an unsupported media type", 415, "application/xml", "<login/>"],
  ["a body over 1 MiB", 413, "application/json", JSON.stringify("x".repeat(2 ** 20))],
])("%s is a %i in the API's error shape", async ([, expectedStatus, contentType, body], { server }) => {
  // Over a socket, the server may close the connection before the client has sent an oversized body.
  const response = await createServer(server.dependencies).inject({
    method: "POST",
    url: "/api/auth/login",
    headers: { "content-type": contentType },
    body,
  });
  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json()).toEqual({ code: "invalid_request", message, fields: { body: message } });
});

test.for([
  [
    "invalid percent-encoding",
    400,
    "/corporations/%E0%A4%A",
    { code: "invalid_request", message, fields: { url: message } },
  ],
  [
    "a URL over Node's header limit",
    431,
    `/corporations/${"x".repeat(17_000)}`,
    { code: "invalid_request", message },
  ],
  ["an unknown route", 404, "/unknown", { code: "not_found", message }],
])("%s is a %i in the API's error shape", async ([, expectedStatus, path, expectedBody], { account }) => {
  const { status, body } = await account.request("GET", path);
  expect(status).toBe(expectedStatus);
  expect(body).toEqual(expectedBody);
});
