import { test as baseTest } from "vitest";
import { TODAY } from "./profiles.ts";
import { startTestServer } from "./test-server.ts";

/** Vitest's `test` with one `server` per file, its clock reset to `TODAY`, and a new `account` per test. */
export const test = baseTest.extend({
  fileServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: "file" },
  ],
  server: async ({ fileServer }, provide) => {
    fileServer.clock.setDate(TODAY);
    await provide(fileServer);
  },
  account: async ({ server }, provide) => provide(await server.createAccount()),
});
