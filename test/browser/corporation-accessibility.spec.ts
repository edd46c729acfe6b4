import { expectUsable } from "./accessibility.ts";
import {
  DENSE_PROFILE,
  getButton,
  openHorizon,
  openObligation,
  openCorporationTab,
  PAYROLL_PROFILE,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

const EVENTS = [{ type: "director_change", date: "2027-01-04", note: "A. Roy" }];

// French has the longer text.
test.use({ locale: "fr-CA" });

const SCREEN_OPENERS = {
  "the horizon": async (page, account) => {
    await openHorizon(page, account, PAYROLL_PROFILE);
    await getButton(page, /^Ont-elles été produites/).click();
  },
  "the deadline detail": async (page, account) => {
    await openObligation(page, account, "cra.tax-balance", { fiscalYearEndMonth: 11, fiscalYearEndDay: 30 });
  },
  "the Mark done dialog": async (page, account) => {
    await openObligation(page, account, "fed.annual-meeting");
    await getButton(page, "Marquer comme faite").click();
    await page.getByLabel("Date de l’assemblée").fill("2027-01-06");
    await expect(page.getByRole("dialog")).toBeVisible();
  },
  "the Profile tab": async (page, account) => {
    await openHorizon(page, account, DENSE_PROFILE);
    await openCorporationTab(page, "Profil");
  },
  "the corporation form": async (page, account) => {
    const { id } = await openHorizon(page, account, { ...DENSE_PROFILE, establishments: ["AB"] });
    await page.goto(`/corporations/${id}/edit`);
    await expect(page.getByTestId("preview")).toContainText("2027");
  },
  "the event form": async (page, account) => {
    const { id } = await openHorizon(page, account);
    await page.goto(`/corporations/${id}/events/new?type=annual_meeting`);
    await getButton(page, "Enregistrer").click();
    await expect(page.getByRole("alert")).toBeVisible();
  },
  "the Events tab": async (page, account) => {
    await openHorizon(page, account, {}, EVENTS);
    await openCorporationTab(page, "Événements");
  },
};

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${screenName} is accessible and clips no text`, async ({ page, account }) => {
    await openScreen(page, account);

    await expectUsable(page);
  });
}
