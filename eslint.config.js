import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const APP_FILES = ["app/**", "dev/mobile/**", "test/phone/**"].map(
  (directory) => `${directory}/*.{js,ts,tsx}`,
);

/** Forbids the source in `directory` from importing the tooling directories or `forbiddenPackages`. */
function restrictImports(directory, forbiddenPackages) {
  const forbiddenDirectories = ["dev", "test", "bench"].join("|");
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories})/`,
      message: "Source must not import dev/, test/ or bench/.",
    },
    {
      regex: "^(\\.\\./)+(app|calendar|contract|server)/src/",
      message: "Import a workspace by its package name.",
    },
    {
      group: forbiddenPackages.map((name) => `@jalon/${name}`),
      message: "Imports run app -> contract and server -> calendar -> contract.",
    },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "test-results"]),
  js.configs.recommended,
  { files: APP_FILES, extends: [expo] },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports("contract", ["app", "calendar", "server"]),
  restrictImports("calendar", ["app", "server"]),
  restrictImports("server", ["app"]),
  restrictImports("app", ["calendar", "server"]),
);
