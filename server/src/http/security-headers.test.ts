import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";

test("the content policy allows this origin only, and no inline script", async ({ server }) => {
  const policy = (await server.request("GET", "/health")).headers.get("content-security-policy");
  expect(policy.split(";")).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(policy).not.toMatch(/[:*]/);
});

test("an API response forbids caching, sniffing, referrers and plain HTTP", async ({ account }) => {
  const { headers } = await account.request("GET", "/me");
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "strict-transport-security": "max-age=31536000; includeSubDomains",
    "x-content-type-options": "nosniff",
  });
});
