import { describe, expect, test } from "vitest";
import { EXCLUSIONS, RULES } from "../library.ts";
import { RULE_DEFINITIONS } from "./index.ts";

const BILINGUAL_TEXT = { en: expect.stringMatching(/\w/), fr: expect.stringMatching(/\w/) };

describe.for(RULES)("$code", (rule) => {
  test("has a title, an authority and a consequence in both languages", () => {
    expect(rule).toMatchObject({
      title: BILINGUAL_TEXT,
      anchorLabels: rule.anchorLabels.map(() => BILINGUAL_TEXT),
      authority: { name: BILINGUAL_TEXT, channel: BILINGUAL_TEXT },
      consequence: BILINGUAL_TEXT,
    });
  });

  test("has sources, each with a link and a summary in both languages", () => {
    expect(rule.sources).not.toEqual([]);
    for (const source of rule.sources) {
      const link = expect.stringMatching(/^https?:\/\/\S+$/);
      expect(source).toMatchObject({
        instrument: BILINGUAL_TEXT,
        url: { en: link, fr: link },
        summary: BILINGUAL_TEXT,
      });
      expect(source.summary.fr).not.toBe(source.summary.en);
    }
  });
});

test("no corporate date moves off a weekend or holiday", () => {
  expect(
    RULE_DEFINITIONS.filter((rule) => rule.category === "corporate" && rule.getBusinessCalendar),
  ).toEqual([]);
});

test("every exclusion is described in both languages", () => {
  expect(EXCLUSIONS).toMatchObject(EXCLUSIONS.map(() => ({ description: BILINGUAL_TEXT })));
});
