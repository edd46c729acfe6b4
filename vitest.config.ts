import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,calendar,server,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/phone/**"],
    // Each test file has its own connection pool, and PostgreSQL admits 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
