import { generateEmail, getLatestMail, getMailedCode, NEW_PASSWORD } from "../support/accounts.ts";
import {
  expectHeading,
  expectUsableScreen,
  fillField,
  pressButton,
  submitCode,
  submitCredentials,
} from "./account-forms.ts";
import { expect, test } from "./fixtures.ts";

async function submitSignUp(page) {
  const email = generateEmail();
  await expectHeading(page, "Create an account");
  await submitCredentials(page, { email, password: NEW_PASSWORD }, "Create account");
  await expectHeading(page, "Enter your code");
  return email;
}

test("the mailed code opens a new, empty account", async ({ page, server }) => {
  await page.goto("/");
  await pressButton(page, "Create an account");
  const email = await submitSignUp(page);

  await submitCode(page, getMailedCode(server, email));

  await expect(page.getByRole("button", { name: "Add your first corporation" })).toBeVisible();
});

test("a code that was sent again works", async ({ page, server }) => {
  await page.goto("/sign-up");
  const email = await submitSignUp(page);

  await pressButton(page, "Send a new code");
  await expect(page.getByText("A new code is on its way.")).toBeVisible();
  await submitCode(page, getMailedCode(server, email));

  await expectHeading(page, "Corporations");
});

test("a short password is reported beside its field", async ({ page }) => {
  await page.goto("/sign-up");

  await submitCredentials(page, { email: generateEmail(), password: "too short" }, "Create account");

  await expect(page.getByRole("alert")).toHaveText("Use at least 10 characters.");
});

test("going back from the code keeps the email, so that a typo can be corrected", async ({ page }) => {
  await page.goto("/sign-up");
  const email = await submitSignUp(page);

  await pressButton(page, "Back");

  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
});

test("a sign-up in French is mailed in French", async ({ page, server }) => {
  const email = generateEmail();
  await page.goto("/sign-up");
  await pressButton(page, "Français");
  await fillField(page, "Courriel", email);
  await fillField(page, "Mot de passe", NEW_PASSWORD);

  await pressButton(page, "Créer le compte");

  await expectHeading(page, "Entrez votre code");
  expect(getLatestMail(server, email).subject).toBe("Confirmez votre compte Jalon");
});

test("a mail outage is explained", async ({ page }) => {
  await page.route("**/api/auth/register", (route) =>
    route.fulfill({ status: 503, json: { code: "mail_unavailable", message: "" } }),
  );
  await page.goto("/sign-up");

  await submitCredentials(page, { email: generateEmail(), password: NEW_PASSWORD }, "Create account");

  await expect(page.getByRole("alert")).toContainText("The message could not be sent.");
});

test("the sign-up screens are accessible", async ({ page }) => {
  await page.goto("/sign-up");
  await expectUsableScreen(page, "Create an account");
  await submitSignUp(page);
  await expectUsableScreen(page, "Enter your code");
});
