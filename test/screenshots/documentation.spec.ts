import { seedDatabase, TEST_LOGIN } from "../../dev/seed.ts";
import { getHorizonRows } from "../browser/corporation-screens.ts";
import { expect, signIn, test } from "../browser/fixtures.ts";

async function saveScreenshot(page, name) {
  await page.screenshot({ path: `docs/images/${name}.png`, animations: "disabled" });
}

async function openSampleHorizon(page) {
  await page.getByTestId("corporation-card").filter({ hasText: "Maple Ridge" }).click();
  await expect(page.getByTestId("horizon-header")).toBeVisible();
}

test.beforeEach(async ({ page, server }) => {
  await seedDatabase(server.dependencies);
  await signIn(page, TEST_LOGIN);
  await expect(page.getByTestId("summary-card")).toBeVisible();
});

test("corporations.png", async ({ page }) => {
  await page.getByRole("button", { name: "Disclaimer", expanded: true }).click();
  await expect(page.getByRole("button", { expanded: false })).toHaveCSS("opacity", "1");
  await saveScreenshot(page, "corporations");
});

test("horizon.png", async ({ page }) => {
  await openSampleHorizon(page);
  await saveScreenshot(page, "horizon");
});

test("obligation.png", async ({ page }) => {
  await openSampleHorizon(page);
  await getHorizonRows(page, "Annual return").click();
  await expect(page.getByTestId("deadline-card")).toBeVisible();
  await saveScreenshot(page, "obligation");
});

test("upcoming.png", async ({ page }) => {
  await page.getByRole("tab", { name: "Upcoming" }).click();
  await expect(page.getByTestId("deadline-row").first()).toBeVisible();
  await saveScreenshot(page, "upcoming");
});
