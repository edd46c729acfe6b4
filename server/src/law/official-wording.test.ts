import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { test as apiTest } from "../../../test/support/api-fixtures.ts";
import { importDirectory } from "../../../test/support/law.ts";
import { findRow } from "../../../test/support/obligations.ts";
import { findProvision, parseConsolidation } from "./justice-xml.ts";
import { findPassage, isSameText } from "./passage.ts";
import { findWordingEntry, parseWordingFile } from "./wording-file.ts";

const { LAW_DIR } = process.env;

const test = apiTest.extend({
  report: [
    async ({ fileServer }, provide) => provide(await importDirectory(fileServer.db, LAW_DIR)),
    { scope: "file" },
  ],
});

async function readProvision(path, section, language) {
  const xml = await readFile(join(LAW_DIR, "justice-xml", path), "utf8");
  return findProvision(parseConsolidation(xml), { section }, language);
}

function listSourceIds(outcomes) {
  return outcomes.map(({ target }) => target.source.id);
}

describe.skipIf(!LAW_DIR)("the official files in LAW_DIR", () => {
  test("every file is read", ({ report }) => {
    expect(report.failures).toEqual([]);
  });

  test("every located passage is loaded, except a copy that predates an amendment", ({ report }) => {
    const missingOutcomes = report.outcomes.filter(
      ({ outcome, target }) => outcome !== "loaded" && !target.citation.passage[target.language].amendment,
    );
    expect(listSourceIds(missingOutcomes)).toEqual([]);
  });

  test("the federal annual return quotes section 263 and the 60 days in both languages", async ({
    report: _report,
    account,
  }) => {
    const { obligations } = await account.addCorporation();
    const { rule } = await account.callApi(
      "GET",
      `/obligations/${findRow(obligations, "fed.annual-return").id}`,
    );
    const [section, policy] = rule.sources;
    expect(section.pinpoint.en).toBe("s. 263");
    expect(section.wording.en.text).toMatch(/^Every corporation .* annual return .* fixes\.$/);
    expect(section.wording.fr.text).toMatch(/^La société .* rapport annuel, .* lui\.$/);
    expect(policy.wording.en.text).toContain("60 days");
    expect(policy.wording.fr.text).toContain("(60) jours");
  });

  test("each provincial locator spans its whole saved provision, so a download gives the same text", ({
    report,
  }) => {
    const partialOutcomes = report.outcomes.filter(({ target: { citation, language }, text }) => {
      if (!text || citation.instrument.justiceLawsId) return false;
      const { start, end } = citation.passage[language];
      return findPassage(text, { start, end }) !== text;
    });
    expect(listSourceIds(partialOutcomes)).toEqual([]);
  });

  test("each provision read from XML agrees with its separately saved copy", async ({ report }) => {
    const entries = parseWordingFile(
      "CA_FED.json",
      await readFile(join(LAW_DIR, "wording/CA_FED.json"), "utf8"),
    );
    const actOutcomes = report.outcomes.filter(({ target }) => target.citation.instrument.id === "fed.cbca");
    const agreeingOutcomes = actOutcomes.filter(({ target, text }) =>
      isSameText(text, findWordingEntry(entries, target).wording.text),
    );
    expect(actOutcomes).not.toHaveLength(0);
    expect(listSourceIds(agreeingOutcomes)).toEqual(listSourceIds(actOutcomes));
  });

  test.for(["nb.bca:187", "nu.bca:270(2)", "bc.bca:51", "bc.bca:380", "on.ehta:5(1)"])(
    "%s is not quoted from a similar or superseded text",
    (sourceId, { report }) => {
      expect(listSourceIds(report.outcomes.filter(({ text }) => text))).not.toContain(sourceId);
    },
  );

  test("section 159(1) is the text in force, not the pending amendment", async () => {
    const { text } = await readProvision("eng/C-44.xml", "159(1)", "en");
    expect(text).toMatch(/^A corporation shall, not less than twenty-one days .* those documents\.$/);
  });

  test.for([
    ["eng/SOR-2001-512.xml", "en"],
    ["fra/DORS-2001-512.xml", "fr"],
  ])("section 5 of %s is repealed", async ([path, language]) => {
    expect(await readProvision(path, "5", language)).toEqual({ status: "repealed" });
  });
});
