import { expect, signIn, test } from "./fixtures.ts";
import { getDeadlineRows, openTab } from "./tabs.ts";

function getOfflineBanner(page) {
  return page.getByRole("status").filter({ hasText: /Offline, last updated 7 Jan, \d+:\d\d/ });
}

async function restartOffline(page) {
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
}

test.beforeEach(async ({ page, account }) => {
  await account.addCorporation({ incorporationDate: "2019-11-18" });
  await signIn(page, account);
  await expect(page.getByTestId("corporation-card")).toBeVisible();
});

test("acceptance check 10: offline, cached data and the banner are shown and Mark done is disabled", async ({
  page,
}) => {
  await restartOffline(page);

  await page.getByTestId("corporation-card").click();
  await page
    .getByRole("button", { name: /^Annual return.*is due 17 January 2027/ })
    .first()
    .click();

  await expect(page.getByRole("button", { name: "Mark done" })).toBeDisabled();
  await expect(getOfflineBanner(page)).toBeVisible();
});

test("writes are enabled again when the API becomes reachable", async ({ page }) => {
  await restartOffline(page);
  await expect(page.getByRole("button", { name: "Add a corporation" })).toBeDisabled();

  await page.unrouteAll();

  await expect(page.getByRole("button", { name: "Add a corporation" })).toBeEnabled();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test("the banner appears when the browser loses its network", async ({ page, context }) => {
  await page.evaluate(() => document.fonts.ready);

  await context.setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
});

test("the 60-day window is built from the cached calendars", async ({ page }) => {
  await restartOffline(page);
  await openTab(page, "Upcoming");

  await page.getByRole("radio", { name: "60 days" }).click();

  await expect(getDeadlineRows(page)).toHaveText([/Annual return/, /Balance of corporate income tax/]);
});
