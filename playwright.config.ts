import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/chromium.ts";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 360, height: 740 },
    locale: "en-CA",
    timezoneId: "America/Vancouver",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
