import {
  closeToast,
  fetchCalendar,
  getButton,
  getHorizonRows,
  getVisibleText,
  openHorizon,
  openCorporationTab,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

const DIRECTOR_CHANGE = { type: "director_change", date: "2027-01-04" };

async function fillNewEvent(page, type, dateLabel, date) {
  await openCorporationTab(page, "Events");
  await getButton(page, "Record an event").click();
  await page.getByRole("radio", { name: type }).click();
  await page.getByLabel(dateLabel).fill(date);
}

test("acceptance check 6: a meeting dated yesterday changes a deadline, and a toast lists it", async ({
  page,
  account,
}) => {
  await openHorizon(page, account);

  await getButton(page, "Record your last annual meeting").click();
  await page.getByLabel("Date of the meeting").fill("2027-01-06");
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText(/Annual meeting of shareholders.*6 Apr 2028/);
  await expect(page.getByTestId("obligation-row").filter({ hasText: "6 Apr 2028" })).toBeVisible();
});

test("a meeting can be recorded for an earlier year end", async ({ page, account }) => {
  await openHorizon(page, account);
  await fillNewEvent(page, "Annual meeting", "Date of the meeting", "2027-01-06");

  await page.getByLabel("Year end that it dealt with").selectOption("31 December 2025");
  await getButton(page, "Save").click();

  await expect(page.getByTestId("event")).toContainText("For the year ended 31 Dec 2025");
});

test("an event that changes nothing says so", async ({ page, account }) => {
  await openHorizon(page, account, {}, [DIRECTOR_CHANGE]);
  await openCorporationTab(page, "Events");

  await getButton(page, /^Edit: Director change/).click();
  await page.getByLabel("Note").fill("A. Roy resigned");
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText("No deadline changed.");
  await expect(page.getByTestId("event")).toContainText("A. Roy resigned");
});

test("editing an event's date lists the moved deadline", async ({ page, account }) => {
  await openHorizon(page, account, {}, [DIRECTOR_CHANGE]);
  await openCorporationTab(page, "Events");

  await getButton(page, /^Edit: Director change/).click();
  await page.getByLabel("Date of the change").fill("2027-01-05");
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText(
    "Moved: Notice of change of directors, from 19 Jan 2027 to 20 Jan 2027",
  );
});

test("deleting an event lists the removed deadline", async ({ page, account }) => {
  await openHorizon(page, account, {}, [DIRECTOR_CHANGE]);
  await openCorporationTab(page, "Events");

  await getButton(page, /^Delete: Director change/).click();
  await getButton(page, "Delete").click();

  await expect(page.getByRole("alert")).toContainText("Removed: Notice of change of directors, 19 Jan 2027");
  await expect(page.getByText("No events yet")).toBeVisible();
});

test("a double tap on Save records one event", async ({ page, account }) => {
  const corporation = await openHorizon(page, account);
  await fillNewEvent(page, "Director change", "Date of the change", "2027-01-04");

  await getButton(page, "Save").dblclick();

  await expect(page.getByRole("alert")).toContainText("New: Notice of change of directors, due 19 Jan 2027");
  expect((await fetchCalendar(account, corporation)).events).toHaveLength(1);
});

for (const [date, message] of [
  ["2027-01-08", "The date cannot be in the future."],
  ["2018-01-01", "The date cannot be before incorporation."],
]) {
  test(`an event dated ${date} shows an error at its date field`, async ({ page, account }) => {
    await openHorizon(page, account);
    await fillNewEvent(page, "Director change", "Date of the change", date);

    await getButton(page, "Save").click();

    await expect(page.getByRole("alert")).toHaveText(message);
    await expect(page.getByLabel("Date of the change")).toHaveAttribute("aria-invalid", "true");
  });
}

test("a year-end change gives the short year its own T2", async ({ page, account }) => {
  await openHorizon(page, account, { fiscalYearEndMonth: 9, fiscalYearEndDay: 30 });
  await fillNewEvent(page, "Fiscal year end change", "First new year end", "2026-12-31");

  await getButton(page, "Save").click();
  await closeToast(page);
  await openCorporationTab(page, "Horizon");

  await expect(getHorizonRows(page, "T2 Corporation")).toHaveText([/31 Mar/, /30 Jun/]);
});

test("the Profile tab shows the current and the original year end", async ({ page, account }) => {
  await openHorizon(page, account, {}, [{ type: "fye_change", date: "2026-06-30" }]);

  await openCorporationTab(page, "Profile");

  await expect(getVisibleText(page, "Current year end").locator("..")).toContainText("30 June");
  await expect(getVisibleText(page, "Original year end").locator("..")).toContainText("31 December");
});
