import { expectAccessible, expectNothingClipped } from "./accessibility.ts";
import {
  DENSE_PROFILE,
  getButton,
  openHorizon,
  openObligation,
  openTab,
  PAYROLL_PROFILE,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

const EVENTS = [{ type: "director_change", date: "2027-01-04", note: "A. Roy" }];

/** Each function opens one screen or dialog, in either language. */
const SCREEN_OPENERS = {
  "the horizon": async (page, account) => {
    await openHorizon(page, account, PAYROLL_PROFILE);
    await getButton(page, /^(Were these filed|Ont-elles été produites)/).click();
  },
  "the deadline detail": async (page, account) => {
    await openObligation(page, account, "cra.tax-balance", { fiscalYearEndMonth: 11, fiscalYearEndDay: 30 });
  },
  "the Mark done dialog": async (page, account) => {
    await openObligation(page, account, "fed.annual-meeting");
    await getButton(page, /^(Mark done|Marquer comme faite)$/).click();
    await page.getByLabel(/^Date (of the meeting|de l’assemblée)/).fill("2027-01-06");
    await expect(page.getByRole("dialog")).toBeVisible();
  },
  "the Profile tab": async (page, account) => {
    await openHorizon(page, account, DENSE_PROFILE);
    await openTab(page, /^Profil/);
  },
  "the corporation form": async (page, account) => {
    const { id } = await openHorizon(page, account, { ...DENSE_PROFILE, establishments: ["AB"] });
    await page.goto(`/corporations/${id}/edit`);
    await expect(page.getByTestId("preview")).toContainText("2027");
  },
  "the event form": async (page, account) => {
    const { id } = await openHorizon(page, account);
    await page.goto(`/corporations/${id}/events/new?type=annual_meeting`);
    await getButton(page, /^(Save|Enregistrer)$/).click();
    await expect(page.getByRole("alert")).toBeVisible();
  },
  "the Events tab": async (page, account) => {
    await openHorizon(page, account, {}, EVENTS);
    await openTab(page, /^(Events|Événements)$/);
  },
};

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${screenName} is accessible in both themes`, async ({ page, account }) => {
    await openScreen(page, account);

    await expectAccessible(page);
  });

  test.describe("in French", () => {
    test.use({ locale: "fr-CA" });

    test(`${screenName} clips no text at 320 points or at 200%`, async ({ page, account }) => {
      await openScreen(page, account);

      await expectNothingClipped(page);
    });
  });
}
