import { expect, signIn, test } from "./fixtures.ts";

function getCards(page) {
  return page.getByTestId("corporation-card");
}

test("acceptance check 1: a new account shows the empty state and the add button", async ({
  page,
  account,
}) => {
  await signIn(page, account);

  await expect(page.getByRole("button", { name: "Add your first corporation" })).toBeEnabled();
  await expect(page.getByRole("button", { name: "Add a corporation" })).toBeEnabled();
});

test("a card shows the jurisdiction, next deadline, due date and days left", async ({ page, account }) => {
  await account.addCorporation({ incorporationDate: "2019-11-18" });

  await signIn(page, account);

  await expect(getCards(page)).toHaveText(
    /Maple Works Inc\..*Federal.*Annual return.*17 Jan 2027.*10 days left/,
  );
});

test("a card shows missing facts and the number of unconfirmed deadlines", async ({ page, account }) => {
  const { unconfirmed } = await account.addCorporation();

  await signIn(page, account);

  await expect(getCards(page)).toContainText("Record your last annual meeting");
  await expect(getCards(page)).toContainText(`${unconfirmed.length} past deadlines to confirm`);
});

for (const { status, incorporationDate, colorName, color } of [
  { status: "Overdue", incorporationDate: "2019-11-07", colorName: "red", color: "rgb(255, 242, 242)" },
  { status: "Due soon", incorporationDate: "2019-11-15", colorName: "amber", color: "rgb(255, 250, 235)" },
  { status: "Open", incorporationDate: "2019-11-16", colorName: "white", color: "rgb(255, 255, 255)" },
]) {
  test(`a card with the status ${status} is ${colorName}`, async ({ page, account, server }) => {
    server.clock.setDate("2027-01-01");
    await account.addCorporation({ incorporationDate });
    server.clock.setDate("2027-01-07");

    await signIn(page, account);

    await expect(getCards(page)).toContainText(status);
    await expect(getCards(page)).toHaveCSS("background-color", color);
  });
}

test.describe("with several corporations", () => {
  test.beforeEach(async ({ page, account }) => {
    await account.addCorporation({ legalName: "Érablière Côté inc.", incorporationDate: "2019-12-18" });
    await account.addCorporation({ legalName: "Zenith Ltd.", incorporationDate: "2019-11-18" });
    const { corporation } = await account.addCorporation({ legalName: "Acadia Corp." });
    await account.callApi("PUT", `/corporations/${corporation.id}/archive`, { archived: true });
    await signIn(page, account);
  });

  test("cards are ordered by next deadline, with archived corporations apart", async ({ page }) => {
    await expect(getCards(page)).toHaveText([/Zenith/, /Érablière/, /Acadia/]);
    await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  });

  test("cards can be sorted by name", async ({ page }) => {
    await page.getByRole("radio", { name: "Name" }).click();

    await expect(getCards(page)).toHaveText([/Érablière/, /Zenith/, /Acadia/]);
  });

  test("search ignores case and accents", async ({ page }) => {
    await page.getByRole("searchbox").pressSequentially("ERABLIERE cote");

    await expect(getCards(page)).toHaveText([/Érablière/]);
  });

  test("a search without a match says so", async ({ page }) => {
    await page.getByRole("searchbox").fill("Nonexistent");

    await expect(page.getByText("No corporation matches")).toBeVisible();
  });
});
