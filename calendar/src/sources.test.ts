import { groupBy } from "@jalon/contract";
import { expect, test } from "vitest";
import { listCitedSources, RULES } from "./library.ts";

const MAX_LOCATOR_WORD_COUNT = 13;

function getSource(id) {
  return listCitedSources().find(({ source }) => source.id === id).source;
}

test.each([
  [
    "a federal section page",
    "fed.cbca:263",
    "https://laws-lois.justice.gc.ca/eng/acts/C-44/section-263.html#:~:text=Every%20corporation%20shall,Director%20fixes.",
  ],
  [
    "a section anchor and a prefix",
    "rq.tr:1015R33",
    "https://www.legisquebec.gouv.qc.ca/en/document/cr/I-3,%20r.%201#se:1015r33:~:text=1015R33.-,Subject%20to%20sections,statutory%20holiday.",
  ],
  [
    "encoded hyphens",
    "nb.bca:99.3(2)",
    "https://laws.gnb.ca/en/document/cs/B-9.1#:~:text=At%20least%20once%20during,up%2Dto%2Ddate.",
  ],
  ["no fragment for a PDF", "nt.bca:270(2)", "https://gnwt.ca/resources/legislation"],
])("an official link has %s", (_feature, sourceId, expectedUrl) => {
  expect(getSource(sourceId).url.en).toBe(expectedUrl);
});

test.each([
  ["cra.ita:150(1)(a)(i)(A)", "art. 150(1)a)(i)(A)"],
  ["cra.ita:248(1)", "art. 248(1) « date d’exigibilité du solde » d)"],
  ["rq.ta:1027(a)(i)", "art. 1027, premier alinéa, paragraphe a, i"],
])("%s is cited in French as %s", (sourceId, expectedPinpoint) => {
  expect(getSource(sourceId).pinpoint.fr.replace(/\s/g, " ")).toBe(expectedPinpoint);
});

test("citations that share an id are identical, since they share its wording", () => {
  const sources = RULES.flatMap((rule) => rule.sources);
  for (const [firstSource, ...otherSources] of groupBy(sources, ({ id }) => id).values())
    for (const source of otherSources) expect(source).toEqual(firstSource);
});

test("a locator holds only a few words, in an official language of its instrument", () => {
  for (const { citation, source } of listCitedSources()) {
    for (const [language, locator] of Object.entries(citation.passage ?? {})) {
      expect(source.officialLanguages, source.id).toContain(language);
      for (const words of Object.values(locator))
        expect(words.split(" ").length, source.id).toBeLessThanOrEqual(MAX_LOCATOR_WORD_COUNT);
    }
  }
});
