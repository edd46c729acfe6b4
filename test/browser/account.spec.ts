import { readFile } from "node:fs/promises";
import { logIn, NEW_PASSWORD, WRONG_PASSWORD } from "../support/accounts.ts";
import { expectHeading, expectUsableScreen, fillField, pressButton, submitDialog } from "./account-forms.ts";
import { expect, signIn, test } from "./fixtures.ts";

async function submitPasswordChange(page, currentPassword) {
  await pressButton(page, "Change password");
  await fillField(page, "Current password", currentPassword);
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save");
}

test.beforeEach(async ({ page, account }) => {
  await account.addCorporation();
  await signIn(page, account);
  await page.getByRole("tab", { name: "Settings" }).click();
});

test("changing the password keeps only this device signed in", async ({ page, account }) => {
  await submitPasswordChange(page, account.password);
  await expect(page.getByText("Password changed")).toBeVisible();

  await page.goto("/settings/two-step");

  await expect(page.getByRole("radio", { name: "Authenticator app" })).toBeVisible();
  expect((await account.request("GET", "/me")).status).toBe(401);
});

test("a wrong current password is reported beside its field", async ({ page }) => {
  await submitPasswordChange(page, WRONG_PASSWORD);

  await expect(page.getByRole("alert")).toHaveText("Password incorrect");
  await expect(page.getByRole("textbox", { name: "New password" })).toHaveValue(NEW_PASSWORD);
});

test("the password screen is accessible", async ({ page }) => {
  await pressButton(page, "Change password");

  await expectUsableScreen(page, "Change password");
});

test("the data download is a JSON file of the account", async ({ page, account }) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Download my data"),
  ]);

  expect(download.suggestedFilename()).toBe("jalon-2027-01-07.json");
  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    account: { email: account.email },
    corporations: [{ profile: { legalName: "Maple Works Inc." } }],
  });
});

test("deleting the account signs out for good", async ({ page, server, account }) => {
  await pressButton(page, "Delete my account");

  await submitDialog(page, account.password, "Delete");

  await expectHeading(page, "Sign in");
  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  expect((await logIn(server, account)).status).toBe(401);
});
