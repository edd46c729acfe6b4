import { submitCredentials } from "./account-forms.ts";
import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a wrong password is reported and the email is kept", async ({ page, account }) => {
  await page.goto("/");

  await submitCredentials(page, { email: account.email, password: "not the password" });

  await expect(page.getByRole("alert")).toContainText("Email or password incorrect");
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(account.email);
});

test("a malformed email and an empty password are reported beside their fields", async ({ page }) => {
  await page.goto("/");

  await submitCredentials(page, { email: "owner.example.com", password: "" });

  await expect(page.getByRole("alert")).toHaveText(["Enter a valid email address.", "This is required."]);
});

test("signing in offline shows a notice whose Retry signs in", async ({ page, account }) => {
  await page.route("**/api/**", (route) => route.abort(), { times: 1 });
  await page.goto("/");
  await submitCredentials(page, account);
  await expect(page.getByRole("alert")).toContainText("You’re offline");

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("No corporations yet")).toBeVisible();
});

test("sign-in works with the keyboard alone", async ({ page, account }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();

  await page.keyboard.press("Tab");
  await page.keyboard.type(account.email);
  await page.keyboard.press("Tab");
  await page.keyboard.type(account.password);
  await page.keyboard.press("Enter");

  await expect(page.getByText("No corporations yet")).toBeVisible();
});

test("a link that was opened while signed out is shown after sign-in", async ({ page, account }) => {
  const { obligations } = await account.addCorporation();
  await page.goto(`/obligations/${obligations[0].id}`);

  await submitCredentials(page, account);

  await expect(page.getByRole("button", { name: "Mark done" })).toBeVisible();
  await expect(page).toHaveURL(`/obligations/${obligations[0].id}`);
});

test("an expired session returns to Sign in and says why", async ({ page, account, server }) => {
  await signIn(page, account);
  await server.db.deleteFrom("sessions").where("userId", "=", account.user.id).execute();

  await page.reload();

  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  await expect(page).toHaveURL("/sign-in");
});

test("signing out removes the token and the cache from the browser", async ({ page, account }) => {
  const { corporation } = await account.addCorporation();
  await signIn(page, account);
  await expect.poll(() => readLocalStorage(page)).toContain(corporation.id);
  await openTab(page, "Settings");

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page).toHaveURL("/sign-in");
  await expect
    .poll(() => readLocalStorage(page))
    .not.toMatch(new RegExp(`jalon\\.token|${account.user.id}|${corporation.id}`));
});

test("signing out in one browser tab signs out the others", async ({ page, context, account }) => {
  await signIn(page, account);
  const otherPage = await context.newPage();
  await otherPage.goto("/settings");

  await otherPage.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the next user does not see the previous user's corporations", async ({ page, account, server }) => {
  await account.addCorporation();
  await signIn(page, account);
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.route("**/api/sync", (route) => route.fulfill({ status: 500 }));

  await submitCredentials(page, await server.createAccount());

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByText("Maple Works Inc.")).toHaveCount(0);
});
