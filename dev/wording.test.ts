import { expect } from "vitest";
import { test } from "../test/support/api-fixtures.ts";
import { buildEntry, listStoredTexts, useLawDirectory } from "../test/support/law.ts";
import { loadSavedWording } from "./wording.ts";

test("without LAW_DIR, one line says how to load the wording", async ({ server }) => {
  expect(await loadSavedWording(server.db, undefined)).toMatch(/^.*set LAW_DIR.*$/);
});

test("with LAW_DIR, the saved wording is loaded", async ({ server }) => {
  const entry = buildEntry();
  await useLawDirectory({ "wording/CA_FED.json": [entry] }, (directory) =>
    loadSavedWording(server.db, directory),
  );
  expect(await listStoredTexts(server.db)).toEqual([entry.text]);
});
