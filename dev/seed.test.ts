import { expect } from "vitest";
import { logIn } from "../test/support/accounts.ts";
import { test } from "../test/support/api-fixtures.ts";
import { createApiClient } from "../test/support/test-server.ts";
import { seedDatabase, TEST_LOGIN } from "./seed.ts";

test.for(["2027-01-07", "2027-03-30", "2027-07-12", "2027-09-28", "2027-12-21", "2028-02-29"])(
  "on %s, one sample corporation is overdue and one is due soon",
  async (today, { server }) => {
    await server.db.deleteFrom("users").execute();
    server.clock.setDate(today);

    await seedDatabase(server.dependencies);

    const { token } = (await logIn(server, TEST_LOGIN)).body;
    const { corporations } = (await createApiClient(server.url, token)("GET", "/corporations")).body;
    const statuses = corporations.map(({ nextObligation }) => nextObligation.status);
    expect(statuses.filter((status) => status !== "open" && status !== "upcoming")).toEqual([
      "overdue",
      "due_soon",
    ]);
  },
);
