import { defineConfig } from "@playwright/test";
import browserTestConfig from "../../playwright.config.ts";

export default defineConfig(browserTestConfig, {
  testDir: ".",
  workers: 1,
  use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 },
});
