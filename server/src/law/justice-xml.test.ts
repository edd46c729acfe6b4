import { expect, test } from "vitest";
import { buildProvision, buildStatute } from "../../../test/support/law.ts";
import { findProvision, parseConsolidation } from "./justice-xml.ts";

const REPEALED = "<Repealed>[Repealed, 2020, c. 1, s. 2]</Repealed>";

const SECTIONS = [
  buildProvision(
    "Section",
    "1",
    "Under the <XRefExternal>Honey Act</XRefExternal>, file by the 1<Sup>st</Sup>.",
    "<HistoricalNote><Text>1999, c. 3</Text></HistoricalNote>",
  ),
  buildProvision(
    "Section",
    "2",
    "In this Act,",
    `<Definition><Text><DefinedTermEn>drone</DefinedTermEn> is a <DefinedTermEn>swarm day</DefinedTermEn> guest;</Text></Definition>`,
    `<Definition><Text><DefinedTermEn>swarm day</DefinedTermEn> means</Text>${buildProvision("Paragraph", "(a)", "1 June.")}</Definition>`,
  ),
  buildProvision(
    "Section",
    "3",
    "",
    buildProvision("Subsection", "(1)", "Hives are numbered."),
    buildProvision(
      "Subsection",
      "(2)",
      "A keeper who",
      buildProvision("Paragraph", "(a)", "buys a hive,"),
      buildProvision("Paragraph", "(b)", "moves a hive, or"),
      buildProvision("Paragraph", "(c)", "sells a hive"),
      "<ContinuedSectionSubsection><Text>shall report it.</Text></ContinuedSectionSubsection>",
    ),
    buildProvision("Subsection", "(3) and (4)", REPEALED),
  ),
  buildProvision("Section", "4.21", "Wasps are exempt."),
  buildProvision(
    "Section",
    "4.2",
    "L’apiculteur déclare :",
    buildProvision("Paragraph", "a)", "ses ruches."),
  ),
  buildProvision(
    "Section",
    "5",
    "",
    buildProvision("Subsection", "(1)", REPEALED),
    buildProvision("Subsection", "(2)", REPEALED),
  ),
  buildProvision("Section", "8 to 11", REPEALED),
  '<Section in-force="no"><Label>12</Label><Text>Hornets are registered.</Text></Section>',
];

const PENDING_AMENDMENTS = `<Schedule id="NifProvs">${buildProvision("Section", "1", "Pending text.")}${buildProvision("Section", "13", "Pending text.")}</Schedule>`;
const ACT = parseConsolidation(buildStatute(SECTIONS.join(""), PENDING_AMENDMENTS));

function findSection(section) {
  return findProvision(ACT, { section }, "en");
}

test("the currency date comes from the root element", () => {
  expect(ACT.currentTo).toBe("2026-11-30");
});

test("a section keeps inline text in order, without its notes or a pending amendment", () => {
  expect(findSection("1").text).toBe("Under the Honey Act, file by the 1st.");
});

test("a subsection includes its paragraphs and the words that follow them", () => {
  expect(findSection("3(2)").text).toBe(
    "A keeper who\n(a) buys a hive,\n(b) moves a hive, or\n(c) sells a hive\nshall report it.",
  );
});

test("a paragraph keeps its parent's words and marks the skipped paragraphs once", () => {
  expect(findSection("3(2)(c)").text).toBe("A keeper who\n[…]\n(c) sells a hive\nshall report it.");
});

test("section 4.21 is not section 4.2", () => {
  expect(findSection("4.21").text).toBe("Wasps are exempt.");
});

test("a French paragraph label matches the English pinpoint", () => {
  expect(findProvision(ACT, { section: "4.2(a)" }, "fr").text).toBe("L’apiculteur déclare :\na) ses ruches.");
});

test("a definition is selected by its leading term", () => {
  const definition = { term: { en: "swarm day", fr: "jour d’essaimage" }, paragraph: "a" };
  expect(findProvision(ACT, { section: "2", definition }, "en").text).toBe(
    "In this Act,\n[…]\nswarm day means\n(a) 1 June.",
  );
});

test.each(["5", "5(1)", "5(1)(a)", "3(4)", "8", "10"])("section %s is repealed", (section) => {
  expect(findSection(section)).toEqual({ status: "repealed" });
});

test.each(["6", "3(5)", "12", "13"])("section %s is not in the law in force", (section) => {
  expect(findSection(section)).toEqual({ status: "absent" });
});

test("every section of a repealed act is repealed", () => {
  const act = parseConsolidation(`<Statute>${REPEALED}</Statute>`);
  expect(findProvision(act, { section: "1" }, "en")).toEqual({ status: "repealed" });
});

test.each([
  ["an error page", "<html><body>Back soon</body></html>", "must be Statute or Regulation"],
  ["a truncated file", "<Statute><Body><Section>", "Missing end tag"],
  ["an act without a body", "<Statute/>", "has no Body"],
])("%s is rejected", (_description, xml, expectedMessage) => {
  expect(() => parseConsolidation(xml)).toThrow(expectedMessage);
});
