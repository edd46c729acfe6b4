import { expect, test } from "@jest/globals";
import { bindSectionNumber, getSourceContent, truncateText } from "./sourceText";

const WORDING = { text: "Invented wording.", copyUrl: "https://example.test/act", currentTo: null };
const SOURCE = {
  officialLanguages: ["en", "fr"],
  summary: { en: "A summary.", fr: "Un résumé." },
  wording: { en: WORDING },
};

test("loaded wording is a quotation", () => {
  expect(getSourceContent(SOURCE, "en")).toEqual({ kind: "quotation", ...WORDING });
});

test("wording that is loaded in the other language only gives the summary", () => {
  expect(getSourceContent(SOURCE, "fr")).toEqual({
    kind: "summary",
    text: "Un résumé.",
    reason: "notLoaded",
  });
});

test("a source with no official French gives that reason", () => {
  expect(getSourceContent({ ...SOURCE, officialLanguages: ["en"] }, "fr").reason).toBe("notOfficial");
});

test("a short text is not truncated", () => {
  expect(truncateText("provision ".repeat(40))).toBeNull();
});

test("a long text is cut between words and marks the omission", () => {
  expect(truncateText("corporation ".repeat(60))).toBe(`${"corporation ".repeat(26)}[…]`);
});

test("a section number stays on the line of its abbreviation", () => {
  expect(bindSectionNumber("Bee Act, s. 263")).toBe("Bee Act, s.\u00A0263");
});
