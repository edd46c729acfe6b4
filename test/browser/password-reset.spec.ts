import { advanceClock, getMailedResetUrl, NEW_PASSWORD, requestResetToken } from "../support/accounts.ts";
import {
  expectHeading,
  expectUsableScreen,
  fillField,
  pressButton,
  submitCredentials,
} from "./account-forms.ts";
import { expect, signIn, test } from "./fixtures.ts";

async function openResetLink(page, server, { email }) {
  await page.goto(`/reset-password#token=${await requestResetToken(server, email)}`);
}

async function submitNewPassword(page) {
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save the password");
}

test("the mailed link sets a password that signs in", async ({ page, server, account }) => {
  await page.goto("/");
  await pressButton(page, "Forgot your password?");
  await expectHeading(page, "Reset your password");
  await fillField(page, "Email", account.email);
  await pressButton(page, "Send the link");
  await expect(page.getByRole("alert")).toContainText("Check your email");

  await page.goto(getMailedResetUrl(server, account.email));
  await submitNewPassword(page);
  await pressButton(page, "Sign in");
  await submitCredentials(page, { email: account.email, password: NEW_PASSWORD });

  await expectHeading(page, "Corporations");
  await expect(page).toHaveURL("/");
});

test("an expired link offers a new one", async ({ page, server, account }) => {
  await openResetLink(page, server, account);
  advanceClock(server, 60);

  await submitNewPassword(page);

  await expect(page.getByRole("alert")).toContainText("This link has expired or was already used.");
  await pressButton(page, "Get a new link");
  await expectHeading(page, "Reset your password");
});

test("the link still works after a reload", async ({ page, server, account }) => {
  await openResetLink(page, server, account);
  await expectHeading(page, "Choose a new password");

  await page.reload();
  await submitNewPassword(page);

  await expectHeading(page, "Password changed");
});

test("a reset in a signed-in browser signs it out", async ({ page, server, account }) => {
  await signIn(page, account);
  await openResetLink(page, server, account);

  await submitNewPassword(page);

  await expectHeading(page, "Password changed");
  await pressButton(page, "Sign in");
  await expectHeading(page, "Sign in");
});

test("the reset screens are accessible", async ({ page, server, account }) => {
  await page.goto("/forgot-password");
  await expectUsableScreen(page, "Reset your password");
  await openResetLink(page, server, account);
  await expectUsableScreen(page, "Choose a new password");
});
