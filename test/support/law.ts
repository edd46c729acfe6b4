import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { readSavedWording } from "../../server/src/law/saved-files.ts";
import { storeFindings } from "../../server/src/law/store.ts";
import { listTargets } from "../../server/src/law/targets.ts";

/** Returns one labelled element of Justice Laws XML. */
export function buildProvision(name, label, text, ...children) {
  return `<${name}><MarginalNote>Marginal note</MarginalNote><Label>${label}</Label>${text ? `<Text>${text}</Text>` : ""}${children.join("")}</${name}>`;
}

export function buildStatute(body, schedules = "") {
  return `\uFEFF<?xml version="1.0" encoding="utf-8"?><Statute lims:current-date="2026-11-30" xmlns:lims="http://justice.gc.ca/lims"><Body>${body}</Body>${schedules}</Statute>`;
}

/** Returns an entry of a wording file, by default with invented text for section 263 of the federal Act. */
export function buildEntry(overrides = {}) {
  return {
    instrument: "Canada Business Corporations Act",
    pinpoint: "263",
    rule: "fed.annual-return",
    lang: "en",
    kind: "statute",
    url: "https://laws.example/act",
    text: "Every beekeeper shall count the hives yearly.",
    ...overrides,
  };
}

/** Calls `callback` with a temporary directory that holds `files`. An array is written as JSON. */
export async function useLawDirectory(files, callback) {
  const directory = await mkdtemp(join(tmpdir(), "jalon-law-"));
  try {
    for (const [path, content] of Object.entries(files)) {
      await mkdir(dirname(join(directory, path)), { recursive: true });
      await writeFile(join(directory, path), Array.isArray(content) ? JSON.stringify(content) : content);
    }
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function importDirectory(db, directory) {
  const { findings, failures } = await readSavedWording(listTargets(), directory, () => undefined);
  return { outcomes: await storeFindings(db, findings), failures };
}

export function importFiles(db, files) {
  return useLawDirectory(files, (directory) => importDirectory(db, directory));
}

export async function listStoredTexts(db) {
  const rows = await db.selectFrom("wording").select("text").orderBy("text").execute();
  return rows.map((row) => row.text);
}

/** Runs `npm run law:import`'s entry point. `lawDirectory` is required, so that it never uses the network. */
export function runImportCommand(lawDirectory, environment, nodeOptions = []) {
  if (typeof lawDirectory !== "string") throw new TypeError("lawDirectory must be a string");
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...nodeOptions, "--import", "tsx", "server/src/law/cli.ts"],
      { env: { ...process.env, ...environment, LAW_DIR: lawDirectory } },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
