import {
  closeToast,
  fetchCalendar,
  getButton,
  getHorizonRows,
  getVisibleText,
  openHorizon,
  openCorporationTab,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

async function delegateT2(page) {
  await getHorizonRows(page, "T2 Corporation").click();
  await getButton(page, /^Someone else handles this/).click();
  await closeToast(page);
}

async function archiveCorporation(page) {
  await openCorporationTab(page, "Profile");
  await getButton(page, /^Archive corporation/).click();
  await closeToast(page);
  await openCorporationTab(page, "Horizon");
}

test("only unanswered questions are marked as assumed", async ({ page, account }) => {
  await openHorizon(page, account, { incomeTaxInstalments: "monthly" });

  await openCorporationTab(page, "Profile");

  await expect(getVisibleText(page, "Federal tax balance").locator("..")).toHaveText(/Assumed$/);
  await expect(getVisibleText(page, "Federal instalments").locator("..")).toHaveText(/Monthly$/);
});

test("a rule that someone else handles leaves the horizon", async ({ page, account }) => {
  await openHorizon(page, account);

  await delegateT2(page);

  await expect(getHorizonRows(page, "Annual return")).toBeVisible();
  await expect(getHorizonRows(page, "T2 Corporation")).toHaveCount(0);
});

test("a delegated rule is put back from the Profile tab", async ({ page, account }) => {
  await openHorizon(page, account);
  await delegateT2(page);
  await openCorporationTab(page, "Profile");

  await getButton(page, /^Put back on the calendar, T2/).click();
  await closeToast(page);
  await openCorporationTab(page, "Horizon");

  await expect(getHorizonRows(page, "T2 Corporation")).toBeVisible();
});

test("an archived corporation has no horizon", async ({ page, account }) => {
  await openHorizon(page, account);

  await archiveCorporation(page);

  await expect(page.getByText("This corporation is archived")).toBeVisible();
  await expect(getHorizonRows(page)).toHaveCount(0);
});

test("restoring a corporation brings its horizon back", async ({ page, account }) => {
  await openHorizon(page, account);
  await archiveCorporation(page);

  await getButton(page, "Restore corporation").click();

  await expect(getHorizonRows(page, "Annual return")).toBeVisible();
});

test("regenerating the feed address replaces its token", async ({ page, account }) => {
  const corporation = await openHorizon(page, account);
  await openCorporationTab(page, "Profile");

  await getButton(page, /^Regenerate feed address/).click();
  await getButton(page, "Regenerate").click();

  await expect(page.getByRole("alert")).toContainText("The feed has a new address.");
  expect((await fetchCalendar(account, corporation)).corporation.feedToken).not.toBe(corporation.feedToken);
});
