import { findRow } from "../support/obligations.ts";
import {
  closeToast,
  fetchCalendar,
  getButton,
  getHorizonRows,
  openEditForm,
  openHorizon,
  PAYROLL_PROFILE,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

function getListRows(page, listTestId, text) {
  return page.getByTestId(listTestId).getByTestId("obligation-row").filter({ hasText: text });
}

test.describe("Were these filed?", () => {
  const getUnconfirmedRows = (page, text) => getListRows(page, "unconfirmed-list", text);
  let corporation;

  test.beforeEach(async ({ page, account }) => {
    corporation = await openHorizon(page, account);
    await getButton(page, /^Were these filed\?/).click();
  });

  for (const [answer, status] of [
    ["Filed", "Done"],
    ["Not required", "Not required"],
  ]) {
    test(`${answer} moves the deadline to Done earlier`, async ({ page }) => {
      await getButton(getUnconfirmedRows(page, "Annual return"), answer).click();

      await getButton(page, /^Done earlier/).click();

      await expect(getListRows(page, "history", "14 May 2026")).toContainText(status);
    });
  }

  test("Not filed makes the deadline overdue and asks about the period before", async ({ page }) => {
    await getButton(getUnconfirmedRows(page, "Annual return"), "Not filed").click();

    await expect(getHorizonRows(page).first()).toHaveText(/^Annual return14 May 2026.*Overdue/);
    await expect(getUnconfirmedRows(page, "Annual return")).toContainText("14 May 2025");
  });

  test("All filed leaves only the meeting", async ({ page }) => {
    await getButton(page, "All filed").click();

    await expect(getUnconfirmedRows(page)).toHaveText([/^Annual meeting/]);
  });

  test("All filed can be undone from its toast", async ({ page }) => {
    await getButton(page, "All filed").click();

    await getButton(page.getByRole("alert"), "Undo").click();

    await expect(getUnconfirmedRows(page, "Annual return")).toBeVisible();
  });

  test("Undo does not reopen a deadline that another device closed", async ({ page, account }) => {
    const { id } = findRow((await fetchCalendar(account, corporation)).unconfirmed, "cra.t2-return");
    await account.callApi("PUT", `/obligations/${id}`, { done: true });
    await getButton(page, "All filed").click();

    await getButton(page.getByRole("alert"), "Undo").click();

    await expect(getUnconfirmedRows(page, "Annual return")).toBeVisible();
    await expect(getUnconfirmedRows(page, "T2 Corporation")).toBeHidden();
  });

  test("a meeting is answered with its date", async ({ page, account }) => {
    await getButton(page, "Held on…").click();
    await page.getByLabel("Date of the meeting").fill("2026-02-10");
    await getButton(page, "Confirm").click();

    await expect(getHorizonRows(page, "Annual meeting")).toContainText("10 May");
    expect((await fetchCalendar(account, corporation)).events).toMatchObject([{ date: "2026-02-10" }]);
  });
});

test.describe("after payroll is closed", () => {
  test.beforeEach(async ({ page, account }) => {
    await openHorizon(page, account, PAYROLL_PROFILE);
    await openEditForm(page);
    await page.getByRole("checkbox", { name: /^Payroll/ }).click();
    await getButton(page, "Save").click();
    await closeToast(page);
    await getButton(page, /^Are these still owed\?/).click();
  });

  test("a T4 that is still owed stays on the horizon and is not asked about again", async ({ page }) => {
    await getButton(getListRows(page, "orphan-list", /T4.*1 Mar 2027/), "Still owed").click();

    await expect(getListRows(page, "orphan-list", /T4.*1 Mar 2027/)).toBeHidden();
    await expect(getHorizonRows(page, /T4.*1 Mar/)).toBeVisible();
  });

  test("rows that were entered by mistake are removed", async ({ page }) => {
    await getButton(page, "Remove all").click();

    await expect(getHorizonRows(page, /T4|payroll/)).toHaveCount(0);
  });
});
