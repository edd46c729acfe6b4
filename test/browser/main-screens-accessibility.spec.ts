import { expectUsable } from "./accessibility.ts";
import { expect, signIn, test } from "./fixtures.ts";
import { getDeadlineRows, openTab } from "./tabs.ts";

// French has the longer text.
test.use({ locale: "fr-CA" });

test("Sign in is accessible with its field errors", async ({ page }) => {
  await page.goto("/sign-in");
  await page.getByRole("button", { name: "Se connecter" }).click();
  await expect(page.getByRole("alert")).toHaveCount(2);

  await expectUsable(page);
});

test("the disclaimer is accessible", async ({ page }) => {
  await page.goto("/disclaimer");
  await expect(page.getByRole("heading", { name: "Avertissement" })).toBeVisible();

  await expectUsable(page);
});

test("the empty corporation list is accessible", async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByText("Aucune société pour l’instant")).toBeVisible();

  await expectUsable(page);
});

test("Settings is accessible", async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, "Réglages");

  await expectUsable(page);
});

test.describe("with overdue, imminent and distant deadlines", () => {
  test.beforeEach(async ({ page, account, server }) => {
    server.clock.setDate("2027-01-01");
    await account.addCorporation({ legalName: "Zenith Ltd.", incorporationDate: "2019-11-06" });
    await account.addCorporation({
      legalName: "Les Entreprises de construction Côté-Desjardins et Fils inc.",
      jurisdiction: "NT",
      taxAccounts: ["CIT", "PAYROLL"],
    });
    await account.addCorporation();
    server.clock.setDate("2027-01-07");
    await signIn(page, account);
    await expect(page.getByTestId("corporation-card")).toHaveCount(3);
  });

  test("Corporations is accessible with the offline banner", async ({ page }) => {
    await page.route("**/api/**", (route) => route.abort());
    await page.reload();
    await expect(page.getByRole("status")).toContainText("Hors ligne");

    await expectUsable(page);
  });

  test("Upcoming is accessible", async ({ page }) => {
    await openTab(page, "À venir");
    await expect(getDeadlineRows(page)).toHaveCount(2);

    await expectUsable(page);
  });

  test("Upcoming is accessible in selection mode", async ({ page }) => {
    await openTab(page, "À venir");
    await page.getByRole("button", { name: "Sélectionner" }).click();
    await getDeadlineRows(page).first().click();

    await expectUsable(page);
  });

  test("“Were these filed?” is accessible with a result and a selection", async ({ page }) => {
    await page.goto("/unconfirmed");
    await page.getByRole("checkbox", { name: "Zenith" }).first().click();
    await page.getByRole("button", { name: "Produites", exact: true }).click();
    await expect(page.getByRole("alert")).toBeVisible();
    await page.getByRole("checkbox", { name: "Tout sélectionner" }).click();

    await expectUsable(page);
  });
});
