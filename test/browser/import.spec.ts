import { readFile } from "node:fs/promises";
import { sql } from "kysely";
import { lockAccount } from "../../server/src/corporations/create.ts";
import { buildClientList, buildWorkbook, HEADINGS, listCorporations } from "../support/spreadsheets.ts";
import { expectUsable } from "./accessibility.ts";
import { pressButton } from "./account-forms.ts";
import { getButton } from "./corporation-screens.ts";
import { expect, signIn, test } from "./fixtures.ts";

const MIXED_LIST = `${HEADINGS},GST,Phone
Maple Works Inc.,Fed,2019-03-15,Dec 31,Yes,555-0100
Buckeye Ltd.,Ohio,2019-03-15,June,No,
MAPLE WORKS INC,Fed,2019-03-15,Dec 31,Yes,`;

async function openImportScreen(page, account) {
  await signIn(page, account);
  await pressButton(page, /^(Import and export|Importer et exporter)$/);
}

async function chooseFile(page, content, name = "clients.csv") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, /Choose a file|Choisir un fichier/);
  await (
    await chooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

test("150 imported clients are triaged on Upcoming, and a month's remittances are marked done at once", async ({
  page,
  account,
}) => {
  test.slow();
  await signIn(page, account);
  await pressButton(page, "Import a client list");
  await chooseFile(page, buildClientList(150));
  await pressButton(page, "Add 150 corporations");
  await getButton(page, "Open Upcoming").click({ timeout: 60_000 });

  await page.getByRole("radio", { name: "Payroll" }).click();
  await expect(page.getByRole("heading", { name: "15 January 2027" })).toBeVisible();
  await expect(page.getByTestId("deadline-row").first()).toContainText("Monthly payroll remittance");
  await page.getByText("Select", { exact: true }).click();
  await page.getByRole("checkbox", { name: "Due in January (120)" }).click();
  await pressButton(page, "Mark 120 done");

  await expect(page.getByText("120 deadlines marked done")).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText("Nothing in this category is due in the next 30 days.")).toBeVisible();
  const { obligations } = await account.callApi("GET", "/upcoming");
  expect(obligations.filter((row) => row.ruleCode === "cra.payroll-regular")).toEqual([]);
});

test("the preview explains each row and saves nothing", async ({ page, account }) => {
  await openImportScreen(page, account);
  await chooseFile(page, MIXED_LIST);
  const rows = page.getByTestId("import-row");
  await expect(rows.nth(0)).toContainText("Federal · Incorporated 15 Mar 2019 · Year end 31 Dec · GST/HST");
  await expect(rows.nth(0)).toContainText("GST/HST period: Not given");
  await expect(rows.nth(1)).toContainText(/Line 3.*Jurisdiction “Ohio”/);
  await expect(rows.nth(2)).toContainText("Duplicate of “Maple Works Inc.”, on line 2");
  await expect(page.getByText("Columns not imported: Phone")).toBeVisible();
  expect(await listCorporations(account)).toEqual([]);
});

test("the preview filters the rows that have a problem", async ({ page, account }) => {
  await openImportScreen(page, account);
  await chooseFile(page, MIXED_LIST);
  await page.getByRole("radio", { name: "Problems (1)" }).click();
  await expect(page.getByTestId("import-row")).toHaveText([/Buckeye Ltd\./]);
});

test("the answer about a workbook's day-month order is saved", async ({ page, account }) => {
  const workbook = await buildWorkbook({
    Clients: [HEADINGS.split(","), ["Acme", "ON", "02/01/2014", "Dec"]],
  });
  await openImportScreen(page, account);
  await chooseFile(page, workbook, "Clients.XLSX");
  await expect(getButton(page, "Answer to continue")).toBeDisabled();
  await page.getByRole("radio", { name: "1 February 2014" }).click();
  await pressButton(page, "Add 1 corporation");
  await expect(page.getByText("1 corporation added")).toBeVisible();
  expect(await listCorporations(account)).toMatchObject([{ incorporationDate: "2014-02-01" }]);
});

test("the screen shows that an import is running", async ({ page, server, account }) => {
  await openImportScreen(page, account);
  await chooseFile(page, buildClientList(2));
  await server.db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, account.user.id);
    await pressButton(page, "Add 2 corporations");
    await expect(page.getByText("Adding 2 corporations")).toBeVisible();
  });
  await expect(page.getByText("2 corporations added")).toBeVisible();
});

test("a failed import says that nothing was saved and keeps the preview", async ({
  page,
  server,
  account,
}) => {
  await sql`alter table corporations add check (profile->>'legalName' <> 'Rejected Inc.')`.execute(server.db);
  await openImportScreen(page, account);
  await chooseFile(page, `${buildClientList(1)}\nRejected Inc.,ON,2019-03-15,Dec`);
  await pressButton(page, "Add 2 corporations");
  await expect(page.getByRole("alert")).toContainText("Nothing was saved");
  await expect(getButton(page, "Add 2 corporations")).toBeEnabled();
  expect(await listCorporations(account)).toEqual([]);
});

for (const [name, content, cause] of [
  ["latin1.csv", Buffer.from("Dénomination", "latin1"), "CSV UTF-8"],
  ["large.csv", Buffer.alloc(5 * 2 ** 20 + 1), "larger than 5 MB"],
  ["clients.xls", "", "Only CSV and XLSX"],
]) {
  test(`${name} is refused with its cause`, async ({ page, account }) => {
    await openImportScreen(page, account);
    await chooseFile(page, content, name);
    await expect(page.getByRole("alert")).toContainText(cause);
  });
}

for (const [label, fileName, expectedText] of [
  ["Download the template", "jalon-template.csv", "\ufeffLegal name,Jurisdiction,"],
  ["Export corporations", "jalon-corporations-2027-01-07.csv", "Maple Works Inc.,Federal,2019-03-15"],
  ["Export deadlines", "jalon-deadlines-2027-01-07.csv", "2027-05-14"],
]) {
  test(`${fileName} is downloaded from Settings`, async ({ page, account }) => {
    await account.addCorporation();
    await signIn(page, account);
    await page.getByRole("tab", { name: "Settings" }).click();
    await pressButton(page, "Client lists and deadlines");
    const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, label)]);
    expect(download.suggestedFilename()).toBe(fileName);
    expect(await readFile(await download.path(), "utf8")).toContain(expectedText);
  });
}

test.describe("in French", () => {
  test.use({ locale: "fr-CA" });

  test("every step is accessible and clips nothing", async ({ page, account }) => {
    test.slow();
    async function checkStep(text) {
      await expect(page.getByText(text)).toBeVisible();
      await expectUsable(page);
    }

    await openImportScreen(page, account);
    await checkStep("Colonnes obligatoires");
    await chooseFile(page, MIXED_LIST.replaceAll("2019-03-15", "02/01/2014"));
    await page.getByRole("radio", { name: "2 janvier 2014" }).click();
    await pressButton(page, "Toutes les réponses");
    await checkStep("3 lignes à examiner");
    await pressButton(page, "Ajouter 1 société");
    await checkStep("1 ligne à corriger");
  });
});
