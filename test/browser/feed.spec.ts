import { AxeBuilder } from "@axe-core/playwright";
import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

test("Settings subscribes to the account's feed at its regenerated address", async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Regenerate feed address" }).click();
  await page.getByRole("button", { name: "Regenerate", exact: true }).click();
  await expect(page.getByText("The feed has a new address")).toBeVisible();

  const newPage = context.waitForEvent("page");
  await page.getByRole("button", { name: "Subscribe to all corporations" }).click();

  const { user } = await account.callApi("GET", "/me");
  await expect((await newPage).getByRole("code")).toContainText(user.feedToken);
});

test("the landing page copies the feed's address", async ({ page, context, server, account }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(`/feeds/${account.user.feedToken}`);

  await page.getByRole("button", { name: "Copy address" }).click();

  await expect(page.getByRole("button")).toHaveText("Address copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/feeds/${account.user.feedToken}.ics`,
  );
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the landing page is accessible in the ${colorScheme} scheme`, async ({ page, account }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`/feeds/${account.user.feedToken}`);

    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
