import {
  advanceClock,
  enrolSecondFactor,
  generateAuthenticatorCode,
  getMailedCode,
  getWrongCode,
} from "../support/accounts.ts";
import {
  expectHeading,
  expectUsableScreen,
  fillField,
  pressButton,
  submitCode,
  submitCredentials,
  submitDialog,
} from "./account-forms.ts";
import { expect, signIn, test } from "./fixtures.ts";

async function openSecondFactorSettings(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, "Two-step sign-in");
}

async function submitMethod(page, { password }, methodName, phone) {
  await page.getByRole("radio", { name: methodName }).click();
  if (phone) await fillField(page, "Mobile number", phone);
  await fillField(page, "Password", password);
  await pressButton(page, "Continue");
}

async function submitSentCode(page, server, recipient) {
  await expectHeading(page, "Enter your code");
  await submitCode(page, getMailedCode(server, recipient));
}

async function readAuthenticatorKey(page) {
  return (await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).innerText()).replace(/\s/g, "");
}

async function readRecoveryCodes(page) {
  return (await page.getByText(/^([A-Z\d]{4}-){3}[A-Z\d]{4}\s/).innerText()).split("\n");
}

async function openCodeStep(page, account) {
  await page.goto("/sign-in");
  await submitCredentials(page, account);
  await expectHeading(page, "Enter your code");
}

async function finishEnrolmentAndSignOut(page) {
  await pressButton(page, "I have saved them");
  await page.goto("/settings");
  await pressButton(page, "Sign out");
  await expectHeading(page, "Sign in");
}

test.describe("enrolment", () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await openSecondFactorSettings(page);
  });

  test("codes by email are turned on and then sign in", async ({ page, server, account }) => {
    await submitMethod(page, account, "Email");
    await submitSentCode(page, server, account.email);
    await finishEnrolmentAndSignOut(page);

    await openCodeStep(page, account);
    await submitSentCode(page, server, account.email);

    await expectHeading(page, "Corporations");
  });

  test("codes by text message are turned on and then sign in", async ({ page, server, account }) => {
    await submitMethod(page, account, "Text message", "(514) 555-0142");
    await submitSentCode(page, server, "5145550142@sms.example.com");
    await finishEnrolmentAndSignOut(page);

    await openCodeStep(page, account);
    await submitSentCode(page, server, "5145550142@sms.example.com");

    await expectHeading(page, "Corporations");
  });

  test("an authenticator is turned on with the copied key and then signs in", async ({
    page,
    context,
    server,
    account,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await submitMethod(page, account, "Authenticator app");
    await pressButton(page, "Copy the key");
    await expect(page.getByText("Copied")).toBeVisible();
    const key = await page.evaluate(() => navigator.clipboard.readText());
    await pressButton(page, "Continue");
    await submitCode(page, generateAuthenticatorCode(server, key));
    await finishEnrolmentAndSignOut(page);
    advanceClock(server, 1);

    await openCodeStep(page, account);
    await submitCode(page, generateAuthenticatorCode(server, key));

    await expectHeading(page, "Corporations");
  });

  test("a wrong code keeps the user signed in and on the code step", async ({ page, server, account }) => {
    await submitMethod(page, account, "Email");
    await expectHeading(page, "Enter your code");

    await submitCode(page, getWrongCode(getMailedCode(server, account.email)));

    await expect(page.getByRole("alert")).toHaveText("Code incorrect or expired");
    await expect(page).toHaveURL("/settings/two-step");
  });

  test("each step is accessible", async ({ page, server, account }) => {
    test.slow();
    await expect(page.getByRole("radio", { name: "Authenticator app" })).toBeVisible();
    await expectUsableScreen(page, "Two-step sign-in");
    await submitMethod(page, account, "Authenticator app");
    await expectUsableScreen(page, "Scan this code");
    const key = await readAuthenticatorKey(page);
    await pressButton(page, "Continue");
    await submitCode(page, generateAuthenticatorCode(server, key));
    await expectUsableScreen(page, "Save your recovery codes");
  });
});

test("acceptance check 12: a wrong authenticator code is reported and the user stays on the code step", async ({
  page,
  server,
  account,
}) => {
  const { key } = await enrolSecondFactor(server, account, "authenticator");
  await openCodeStep(page, account);

  await submitCode(page, getWrongCode(generateAuthenticatorCode(server, key)));

  await expect(page.getByRole("alert")).toHaveText("Code incorrect or expired");
  await expectHeading(page, "Enter your code");
});

test("an expired code can be sent again", async ({ page, server, account }) => {
  await enrolSecondFactor(server, account, "email");
  await openCodeStep(page, account);
  advanceClock(server, 10);

  await pressButton(page, "Send a new code");
  await expect(page.getByText("A new code is on its way.")).toBeVisible();
  await submitSentCode(page, server, account.email);

  await expectHeading(page, "Corporations");
});

test.describe("after a sign-in with a recovery code", () => {
  test.beforeEach(async ({ page, server, account }) => {
    const { recoveryCodes } = await enrolSecondFactor(server, account, "authenticator");
    await openCodeStep(page, account);
    await pressButton(page, "Use a recovery code");
    await submitDialog(page, recoveryCodes[0], "Verify");
    await openSecondFactorSettings(page);
  });

  test("the nine remaining codes can be replaced by ten", async ({ page, account }) => {
    await pressButton(page, "9 codes left");

    await submitDialog(page, account.password, "Continue");

    expect(await readRecoveryCodes(page)).toHaveLength(10);
    await pressButton(page, "I have saved them");
    await expect(page.getByText("10 codes left")).toBeVisible();
  });

  test("the password turns the second factor off", async ({ page, account }) => {
    await pressButton(page, "Turn off");

    await submitDialog(page, account.password, "Turn off");

    await expect(page.getByRole("button", { name: "Two-step sign-in Off" })).toBeVisible();
  });
});
