import { expect, test } from "vitest";
import { findPassage, isSameText, normalizeParagraphs } from "./passage.ts";

const LOCATOR = { start: "A beekeeper shall", end: "the inspector." };

test("a passage runs from its first words to the first occurrence of its last words", () => {
  const text = "3 A beekeeper shall write to the inspector.\n4 Nobody may sting the inspector.";
  expect(findPassage(text, LOCATOR)).toBe("A beekeeper shall write to the inspector.");
});

test("a passage keeps the page's own quotation marks and spaces", () => {
  const text = "L'apiculteur\u00A0: déclare la «\u00A0ruche\u00A0».";
  expect(findPassage(text, { start: "L’apiculteur:", end: "“ruche”." })).toBe(text);
});

test("regular expression syntax in a locator is literal", () => {
  const locator = { start: "Under (1.1)", end: "$5." };
  expect(findPassage("Under 141, pay $55 or\nUnder (1.1), pay $5.", locator)).toBe("Under (1.1), pay $5.");
});

test("two different passages with the same first and last words give neither", () => {
  const text = "A beekeeper shall phone the inspector.\nA beekeeper shall pay the inspector.";
  expect(findPassage(text, LOCATOR)).toBeUndefined();
});

test("a passage does not start in an earlier provision with the same first words", () => {
  expect(
    findPassage("A beekeeper shall rest.\nA beekeeper shall pay the inspector.", LOCATOR),
  ).toBeUndefined();
});

test("a passage that the page repeats is found", () => {
  const passage = "A beekeeper shall pay the inspector.";
  expect(findPassage(`${passage}\n${passage}`, LOCATOR)).toBe(passage);
});

test("a prefix chooses between passages with the same first words", () => {
  const text = "8. A beekeeper shall phone the inspector.\n9. A beekeeper shall pay the inspector.";
  expect(findPassage(text, { ...LOCATOR, prefix: "9." })).toBe("A beekeeper shall pay the inspector.");
});

test("last words far down the page do not end a passage", () => {
  expect(findPassage(`A beekeeper shall ${"wait ".repeat(500)} for the inspector.`, LOCATOR)).toBeUndefined();
});

test.each([
  ["whitespace", "(a) in\u00A0June;\n(b) never", "(a)in June;(b)  never", true],
  ["quotation marks", "the “hive’s” roof", `the "hive's" roof`, true],
  ["bullets and dashes", "• up‑to‑date", "up-to-date", true],
  ["a number", "within 15 days", "within 16 days", false],
  ["a comma", "bees, wasps", "bees wasps", false],
])("texts that differ in %s: %j and %j are the same is %s", (_difference, first, second, expected) => {
  expect(isSameText(first, second)).toBe(expected);
});

test("paragraphs are trimmed and blank lines dropped, keeping no-break spaces", () => {
  expect(normalizeParagraphs("  Soit\u00A0:\r\n\n a)\u2002une   ru\u00ADche ")).toBe(
    "Soit\u00A0:\na) une ruche",
  );
});
