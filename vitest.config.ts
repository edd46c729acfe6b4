import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,calendar,server,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/phone/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
