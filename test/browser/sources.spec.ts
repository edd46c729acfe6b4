import { buildEntry, buildProvision, buildStatute, importFiles } from "../support/law.ts";
import { expectUsable } from "./accessibility.ts";
import { openObligation } from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

const ENGLISH_TEXT = "Every beekeeper shall count the hives yearly.";
const FRENCH_TEXT = "L’apiculteur compte ses <b>ruches</b> chaque année.";
const LAST_PARAGRAPH = "(z) the last hive in the row.";

test.beforeEach(async ({ server }) => {
  await importFiles(server.db, {
    "justice-xml/eng/C-44.xml": buildStatute(buildProvision("Section", "263", ENGLISH_TEXT)),
    "wording/CA_FED.json": [
      buildEntry({
        instrument: "Loi canadienne sur les sociétés par actions",
        lang: "fr",
        text: FRENCH_TEXT,
        note: "2012 version",
      }),
      buildEntry({
        instrument: "Policy on annual filings",
        pinpoint: "",
        kind: "agency",
        text: `${"(a) a hive that stands in an orchard;\n".repeat(20)}${LAST_PARAGRAPH}`,
      }),
    ],
  });
});

// The worker's database outlives this file.
test.afterEach(async ({ server }) => {
  await server.db.deleteFrom("wording").execute();
});

async function openAnnualReturn(page, account) {
  await openObligation(page, account, "fed.annual-return");
  const sources = page.getByTestId("source");
  await expect(sources).toHaveCount(4);
  return { section: sources.nth(0), policy: sources.nth(1), unloadedSection: sources.nth(2) };
}

test("loaded wording is a quotation with its origin, currency date and notice", async ({ page, account }) => {
  const { section } = await openAnnualReturn(page, account);
  await expect(section).toContainText(`Quotation${ENGLISH_TEXT}`);
  await expect(section).toContainText(
    "Copied from laws-lois.justice.gc.ca. Current to 30 Nov 2026. This copy is not an official version. Open Government Licence – Canada.",
  );
  await expect(section).not.toContainText("Summary");
});

test("a source without wording is labelled as a summary", async ({ page, account }) => {
  const { unloadedSection } = await openAnnualReturn(page, account);
  await expect(unloadedSection).toContainText("Summary");
  await expect(unloadedSection).not.toContainText("Quotation");
});

test("the sources start in the user's citation language", async ({ page, account }) => {
  await account.callApi("PATCH", "/me", { citationLang: "fr" });
  const { section, policy } = await openAnnualReturn(page, account);
  await expect(section).toContainText(FRENCH_TEXT);
  await expect(section).toContainText("Copied from laws.example. Date of the copy: 2012.");
  await expect(policy).toContainText("The official French wording has not been loaded.");
});

test("the language toggle works offline", async ({ page, context, account }) => {
  const { section } = await openAnnualReturn(page, account);
  await context.setOffline(true);
  await page.getByText("Français", { exact: true }).click();
  await expect(section).toContainText("Loi canadienne sur les sociétés par actions, art. 263");
  await expect(section).toContainText(FRENCH_TEXT);
});

test("a long provision is folded until it is expanded", async ({ page, account }) => {
  const { policy } = await openAnnualReturn(page, account);
  await expect(policy).toContainText("[…]");
  await expect(policy).not.toContainText(LAST_PARAGRAPH);
  await policy.getByText("Show the full text").click();
  await expect(policy).toContainText(LAST_PARAGRAPH);
});

test("quotations are accessible and unclipped", async ({ page, account }) => {
  await openAnnualReturn(page, account);
  await expectUsable(page);
});
