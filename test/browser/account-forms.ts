import { expect } from "@playwright/test";
import { expectUsable } from "./accessibility.ts";

export function fillField(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

export function pressButton(page, name) {
  return page.getByRole("button", { name }).click();
}

export async function submitCredentials(page, { email, password }, buttonName = "Sign in") {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressButton(page, buttonName);
}

export async function submitCode(page, code) {
  await fillField(page, "6-digit code", code);
  await pressButton(page, "Verify");
}

/** Fills the only field of the open dialog and presses its button `buttonName`. */
export async function submitDialog(page, text, buttonName) {
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("textbox").fill(text);
  await pressButton(dialog, buttonName);
}

export function expectHeading(page, name) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Waits for the screen with the heading `name`, then checks its accessibility and layout. */
export async function expectUsableScreen(page, name) {
  await expectHeading(page, name);
  await expectUsable(page);
}
