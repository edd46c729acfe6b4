import { readFile } from "node:fs/promises";
import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";

test("docs/api.md lists exactly the server's routes", async ({ server }) => {
  const reference = await readFile(new URL("../../../docs/api.md", import.meta.url), "utf8");
  const documentedRoutes = [...reference.matchAll(/^\| `([A-Z]+ \/[^`]+)`/gm)].map(([, route]) => route);
  const servedRoutes = server.routes
    .filter(({ method, url }) => method !== "HEAD" && !url.includes("/assets/"))
    .map(({ method, url }) => `${method} ${url.replace(/^\/api/, "")}`);
  expect(documentedRoutes.sort()).toEqual(servedRoutes.sort());
});
