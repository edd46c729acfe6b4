import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

function getT2Checkbox(page) {
  return page.getByRole("checkbox", { name: "All of: T2" });
}

async function listT2Statuses(account, path) {
  const { obligations } = await account.callApi("GET", path);
  return obligations.filter(({ ruleCode }) => ruleCode === "cra.t2-return").map(({ status }) => status);
}

test.beforeEach(async ({ page, account }) => {
  await account.addCorporation({ legalName: "Alder Inc." });
  await account.addCorporation({ legalName: "Birch Inc." });
  await signIn(page, account);
  await openTab(page, "Upcoming");
  await page.getByRole("button", { name: "Were these filed?" }).click();
  await getT2Checkbox(page).click();
});

test("Filed answers the same filing for several corporations", async ({ page, account }) => {
  await page.getByRole("button", { name: "Filed", exact: true }).click();

  await expect(page.getByRole("alert")).toHaveText("2 deadlines marked filed");
  expect(await listT2Statuses(account, "/unconfirmed")).toEqual([]);
});

test("Undo returns the answered deadlines to the list", async ({ page }) => {
  await page.getByRole("button", { name: "Not required" }).click();
  await expect(getT2Checkbox(page)).toBeHidden();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(getT2Checkbox(page)).toBeVisible();
});

test("Not filed makes the deadlines overdue after a confirmation", async ({ page, account }) => {
  await page.getByRole("button", { name: "Not filed" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Not filed" }).click();

  await expect(page.getByRole("alert")).toHaveText("2 deadlines are now overdue");
  expect(await listT2Statuses(account, "/upcoming")).toEqual(["overdue", "overdue"]);
});
