import { expect, signIn, test } from "./fixtures.ts";
import { getDeadlineRows, openTab } from "./tabs.ts";

// A federal annual return is due 60 days after the anniversary.
const DUE_IN_10_DAYS = { legalName: "Ten Days Inc.", incorporationDate: "2019-11-18" };
const DUE_IN_40_DAYS = { legalName: "Forty Days Inc.", incorporationDate: "2019-12-18" };

async function openUpcoming(page, account) {
  await signIn(page, account);
  await openTab(page, "Upcoming");
}

async function selectRows(page, checkboxName) {
  await page.getByRole("button", { name: "Select" }).click();
  await page.getByRole("checkbox", { name: checkboxName }).click();
}

test("acceptance check 7: Upcoming lists the item due in 10 days and not the one due in 40", async ({
  page,
  account,
}) => {
  await account.addCorporation(DUE_IN_10_DAYS);
  await account.addCorporation(DUE_IN_40_DAYS);

  await openUpcoming(page, account);

  await expect(getDeadlineRows(page)).toHaveText([/Annual return.*Ten Days Inc.*10 days left/]);
});

test("the 60-day window lists an item that the 30-day window omits", async ({ page, account }) => {
  await account.addCorporation(DUE_IN_40_DAYS);
  await openUpcoming(page, account);
  await expect(page.getByText("Nothing due in the next 30 days.")).toBeVisible();

  await page.getByRole("radio", { name: "60 days" }).click();

  await expect(getDeadlineRows(page).first()).toHaveText(/Forty Days Inc.*40 days left/);
});

test("overdue items are listed first", async ({ page, account, server }) => {
  server.clock.setDate("2027-01-01");
  await account.addCorporation(DUE_IN_10_DAYS);
  await account.addCorporation({ legalName: "Zenith Ltd.", incorporationDate: "2019-11-06" });
  server.clock.setDate("2027-01-07");

  await openUpcoming(page, account);

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Overdue", "17 January 2027"]);
  await expect(getDeadlineRows(page).first()).toHaveText(/Zenith Ltd.*Due 5 Jan 2027.*2 days late/);
});

test("Select all skips meetings and says so", async ({ page, account }) => {
  await account.addCorporation({ ...DUE_IN_10_DAYS, fiscalYearEndMonth: 7 });
  await openUpcoming(page, account);

  await selectRows(page, "Select all");
  await expect(page.getByText("1 meeting is skipped.")).toBeVisible();
  await page.getByRole("button", { name: "Mark 2 done" }).click();

  await expect(getDeadlineRows(page)).toHaveText([/Annual meeting/]);
});

test.describe("with two remittances on 15 January and an annual return on 1 February", () => {
  test.beforeEach(async ({ page, account }) => {
    await account.addCorporation({ legalName: "Alder Inc.", taxAccounts: ["PAYROLL"] });
    await account.addCorporation({
      legalName: "Birch Inc.",
      taxAccounts: ["PAYROLL"],
      incorporationDate: "2019-12-03",
    });
    await openUpcoming(page, account);
  });

  test("a category chip filters the rows", async ({ page }) => {
    await page.getByRole("radio", { name: "Payroll" }).click();

    await expect(getDeadlineRows(page)).toHaveText([/remittance.*Alder/, /remittance.*Birch/]);
  });

  for (const checkboxName of ["Due in January", "15 January 2027"]) {
    test(`the rows selected with “${checkboxName}” are marked done together`, async ({ page }) => {
      await selectRows(page, checkboxName);

      await page.getByRole("button", { name: "Mark 2 done" }).click();

      await expect(page.getByRole("alert")).toHaveText("2 deadlines marked done");
      await expect(getDeadlineRows(page)).toHaveText([/Annual return/]);
    });
  }

  test("one Undo reopens a whole batch", async ({ page }) => {
    await selectRows(page, "Select all");
    await page.getByRole("button", { name: "Mark 3 done" }).click();
    await expect(getDeadlineRows(page)).toHaveCount(0);

    await page.getByRole("button", { name: "Undo" }).click();

    await expect(getDeadlineRows(page)).toHaveCount(3);
  });

  test("a batch excludes selected rows that a filter hides", async ({ page }) => {
    await selectRows(page, "Select all");

    await page.getByRole("radio", { name: "Corporate" }).click();

    await expect(page.getByRole("button", { name: "Mark 1 done" })).toBeEnabled();
  });

  test("a batch updates the 60-day window", async ({ page }) => {
    await page.getByRole("radio", { name: "60 days" }).click();
    await selectRows(page, "Select all");

    await page.getByRole("button", { name: /^Mark \d+ done$/ }).click();

    await expect(page.getByText("Nothing due in the next 60 days.")).toBeVisible();
  });

  test("a failed batch is reported and keeps the selection", async ({ page }) => {
    await page.route("**/api/obligations/batch", (route) => route.fulfill({ status: 500 }));
    await selectRows(page, "Select all");

    await page.getByRole("button", { name: "Mark 3 done" }).click();

    await expect(page.getByRole("alert")).toContainText("Something went wrong");
    await expect(page.getByRole("button", { name: "Mark 3 done" })).toBeEnabled();
  });
});
