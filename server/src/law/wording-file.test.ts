import { expect, test } from "vitest";
import { buildEntry } from "../../../test/support/law.ts";
import { listTargets } from "./targets.ts";
import { findWordingEntry, parseWordingFile } from "./wording-file.ts";

function parseEntry(overrides) {
  return parseWordingFile("test.json", JSON.stringify([buildEntry(overrides)]));
}

/** Returns the findings that one entry gives across the library, by source id and language. */
function matchEntry(overrides) {
  const entries = parseEntry(overrides);
  const pairs = listTargets().map((target) => [
    `${target.source.id} ${target.language}`,
    findWordingEntry(entries, target),
  ]);
  return Object.fromEntries(pairs.filter(([, finding]) => finding));
}

const TERRITORIAL_ENTRY = {
  instrument: "Business Corporations Act",
  pinpoint: "s. 270(2)",
  rule: "nt.annual-return",
};
const LOCATED_TEXT = "Every corporation shall, on swarm day, dance with the Registrar.";

test("an entry is quoted only in its own jurisdiction and language", () => {
  expect(Object.keys(matchEntry(TERRITORIAL_ENTRY))).toEqual(["nt.bca:270(2) en"]);
});

test.each([
  ["another pinpoint", { pinpoint: "s. 270(1)" }],
  ["another instrument", { instrument: "Societies Act", text: LOCATED_TEXT }],
  ["an agency's paraphrase", { kind: "agency", text: LOCATED_TEXT }],
])("%s is not quoted as the section", (_description, overrides) => {
  expect(matchEntry({ ...TERRITORIAL_ENTRY, ...overrides })).toEqual({});
});

test("a subsection is located in an entry that holds its whole section", () => {
  const findings = matchEntry({
    ...TERRITORIAL_ENTRY,
    pinpoint: "270",
    text: `(1) Bees fly.\n(2) ${LOCATED_TEXT}`,
  });
  expect(findings["nt.bca:270(2) en"].wording.text).toBe(LOCATED_TEXT);
});

test("an operator can add a section that has no locator", () => {
  const entry = {
    instrument: "Business Corporations Regulation",
    pinpoint: "24 (1)",
    rule: "ab.annual-return",
    kind: "regulation",
  };
  expect(Object.keys(matchEntry(entry))).toEqual(["ab.bca-regulation:24(1) en"]);
});

test("an empty pinpoint matches a citation that has no section number", () => {
  const entry = { instrument: "Business Corporations Act", pinpoint: "", rule: "pe.director-change" };
  expect(Object.keys(matchEntry(entry))).toEqual(["pe.bca:director-change en"]);
});

test("a repeal notice is not wording", () => {
  expect(matchEntry({ text: "[Repealed, 2027, c. 1]" })).toEqual({
    "fed.cbca:263 en": { status: "repealed" },
  });
});

test.each([
  [
    { url: "https://laws-lois.justice.gc.ca/eng/acts/H-1/section-9-20240620.html" },
    { copyDate: "2024-06-20" },
  ],
  [
    { url: "https://legisquebec.gouv.qc.ca/fr/version/lc/H-1?code=se:9&historique=20240416" },
    { copyDate: "2024-04-16" },
  ],
  [{ url: "https://laws.gnb.ca/en/version/cs/H-1?code=se:9&history=20120328" }, { copyDate: null }],
  [{ note: "2012 version of the page." }, { copyDate: "2012" }],
  [{ note: "The copy had no address." }, { copyUrl: null }],
  [{ currentTo: "2026-12-01" }, { currentTo: "2026-12-01" }],
  [{ text: "Count the\nhives of\na) bees" }, { text: "Count the hives of\na) bees" }],
])("an entry with %j gives wording with %j", (overrides, expected) => {
  expect(matchEntry(overrides)["fed.cbca:263 en"].wording).toMatchObject(expected);
});

test.each([
  [{ lang: "de" }, "[0].lang"],
  [{ url: "javascript:alert(1)" }, "[0].url"],
  [{ text: " " }, "[0].text"],
  [{ currentTo: "2026-02-30" }, "[0].currentTo"],
])("an entry with %j is rejected, naming %s", (overrides, expectedPath) => {
  expect(() => parseEntry(overrides)).toThrow(expectedPath);
});
