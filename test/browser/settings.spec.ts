import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

async function fetchUser(account) {
  return (await account.callApi("GET", "/me")).user;
}

function getOption(page, groupName, optionName) {
  return page.getByRole("radiogroup", { name: groupName }).getByRole("radio", { name: optionName });
}

function getLeadDay(page, name) {
  return page.getByRole("checkbox", { name, exact: true });
}

test.describe("on an English device", () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await openTab(page, "Settings");
  });

  test("consecutive changes to lead days are all saved", async ({ page, account }) => {
    for (const name of ["14 days", "30 days", "On the day"]) await getLeadDay(page, name).click();

    await expect.poll(() => fetchUser(account)).toMatchObject({ reminderLeadDays: [14, 7, 1, 0] });
  });

  test("the last lead day cannot be removed", async ({ page }) => {
    for (const name of ["30 days", "7 days", "1 day"]) await getLeadDay(page, name).click();

    await expect(page.getByRole("alert")).toContainText("Keep at least one lead day");
    await expect(getLeadDay(page, "1 day")).toBeChecked();
  });

  test("a change that fails to save is reported and reverted", async ({ page }) => {
    await page.route("**/api/me", (route) => route.fulfill({ status: 500 }));

    await getLeadDay(page, "14 days").click();

    await expect(page.getByRole("alert")).toContainText("Something went wrong");
    await expect(getLeadDay(page, "14 days")).not.toBeChecked();
  });

  test("the citation language is saved without changing the interface language", async ({
    page,
    account,
  }) => {
    await getOption(page, "Citation language", "Français").click();

    await expect.poll(() => fetchUser(account)).toMatchObject({ citationLang: "fr", language: "en" });
  });

  test("the interface language persists across a reload", async ({ page }) => {
    await getOption(page, "Interface language", "Français").click();
    await page.reload();

    await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "fr-CA");
  });

  test("the interface language becomes the language of the account's mail", async ({ page, account }) => {
    await getOption(page, "Interface language", "Français").click();

    await expect.poll(() => fetchUser(account)).toMatchObject({ language: "fr" });
  });

  test("the dark theme overrides the device's and persists across a reload", async ({ page }) => {
    await getOption(page, "Theme", "Dark").click();
    await page.reload();

    await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", "rgb(255, 255, 255)");
  });
});

test.describe("on a French device", () => {
  test.use({ locale: "fr-CA" });

  test("rule titles and dates are in French", async ({ page, account }) => {
    await account.addCorporation({ incorporationDate: "2019-12-03" });

    await signIn(page, account);

    await expect(page.getByTestId("corporation-card")).toHaveText(/Fédéral.*Rapport annuel.*1er févr\. 2027/);
  });
});
