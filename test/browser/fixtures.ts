import { resolve } from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { TODAY } from "../support/profiles.ts";
import { startTestServer } from "../support/test-server.ts";

/**
 * Playwright's `test` with the real `server` and a new `account`. The server's and the page's clocks start
 * on `TODAY`. A test fails on an uncaught page error, a CSP violation or any request to another origin.
 */
export const test = baseTest.extend({
  webDirectory: ["app/dist", { scope: "worker", option: true }],
  workerServer: [
    async ({ webDirectory }, provide) => {
      const server = await startTestServer({ webDirectory: resolve(webDirectory) });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  server: async ({ workerServer }, provide) => {
    workerServer.clock.setDate(TODAY);
    await provide(workerServer);
  },
  baseURL: async ({ server }, provide) => provide(server.url),
  account: async ({ server }, provide) => provide(await server.createAccount()),
  context: async ({ context, server }, provide) => {
    const violations = [];
    context.on("weberror", (webError) => violations.push(`Uncaught ${webError.error().stack}`));
    context.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) violations.push(message.text());
    });
    context.on("request", (request) => {
      if (/^https?:/.test(request.url()) && new URL(request.url()).origin !== server.url)
        violations.push(`Request to ${request.url()}`);
    });
    await context.clock.install({ time: server.clock.now() });
    await provide(context);
    expect(violations).toEqual([]);
  },
});

/** Signs in through the form, in either language, and waits for the Corporations screen. */
export async function signIn(page, { email, password }) {
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: /^(Email|Courriel)/ }).fill(email);
  await page.getByRole("textbox", { name: /^(Password|Mot de passe)/ }).fill(password);
  const synced = page.waitForResponse("**/api/sync");
  await page.getByRole("button", { name: /^(Sign in|Se connecter)$/ }).click();
  await (await synced).finished();
  await expect(page.getByRole("heading", { name: /^(Corporations|Sociétés)$/ })).toBeVisible();
}

export { expect };
