import { DISCLAIMER } from "@jalon/contract";
import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

async function expectFullDisclaimer(page) {
  for (const paragraph of DISCLAIMER.paragraphs.en) await expect(page.getByText(paragraph)).toBeVisible();
}

test("the full disclaimer is reachable before sign-in", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "Disclaimer" }).click();

  await expectFullDisclaimer(page);
});

test("closing the disclaimer's own address while signed out leads to Sign in", async ({ page }) => {
  await page.goto("/disclaimer");

  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the banner is expanded on first use", async ({ page, account }) => {
  await signIn(page, account);

  await expect(page.getByText(DISCLAIMER.short.en)).toBeVisible();
});

test("the collapsed banner remains as one line after a reload", async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByText("No corporations yet")).toBeVisible();

  await page.getByRole("button", { name: "Disclaimer", expanded: true }).click();
  await page.reload();

  await expect(page.getByRole("button", { name: DISCLAIMER.line.en, expanded: false })).toBeVisible();
  await expect(page.getByText(DISCLAIMER.short.en)).toBeHidden();
});

test("Settings shows the full disclaimer", async ({ page, account }) => {
  await signIn(page, account);

  await openTab(page, "Settings");

  await expectFullDisclaimer(page);
});
