import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

test.beforeEach(async ({ page, account }) => {
  await account.addCorporation();
  await signIn(page, account);
});

test("the browser's back and forward buttons move between tabs", async ({ page }) => {
  await openTab(page, "Upcoming");
  await openTab(page, "Settings");

  await page.goBack();
  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  await expect(page).toHaveURL("/upcoming");

  await page.goForward();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a reload keeps the screen and its document title", async ({ page }) => {
  await openTab(page, "Upcoming");

  await page.reload();

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  await expect(page).toHaveTitle("Upcoming · Jalon");
});

test("Enter opens the focused corporation", async ({ page }) => {
  await page.getByTestId("corporation-card").press("Enter");

  await expect(page.getByRole("tab", { name: "Horizon" })).toBeVisible();
});

test("Back on a screen opened by its address leads to Corporations", async ({ page }) => {
  await page.goto("/unconfirmed");

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByTestId("corporation-card")).toBeVisible();
});

test("an unknown address shows Corporations", async ({ page }) => {
  await page.goto("/no-such-page");

  await expect(page.getByTestId("corporation-card")).toBeVisible();
});
