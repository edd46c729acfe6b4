import { closeToast, fetchCalendar, getButton, openObligation } from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

const LAST_MEETING = { type: "annual_meeting", date: "2026-06-15" };

function getDeadlineCard(page) {
  return page.getByTestId("deadline-card");
}

async function fetchReminderStates(account, { id }) {
  const { reminders } = await account.callApi("GET", `/obligations/${id}`);
  return reminders.map(({ state }) => state);
}

async function markDoneToday(page) {
  await getButton(page, "Mark done").click();
  await getButton(page, "Confirm").click();
  await expect(getDeadlineCard(page)).toContainText("Done on 7 Jan 2027");
}

async function markMeetingHeld(page, date) {
  await getButton(page, "Mark done").click();
  await page.getByLabel("Date of the meeting").fill(date);
  await getButton(page, "Confirm").click();
  await closeToast(page);
}

async function fetchEventDates(account, { corporationId }) {
  const { events } = await fetchCalendar(account, { id: corporationId });
  return events.map(({ date }) => date);
}

test("what, where and by when are on the first screen", async ({ page, account }) => {
  await openObligation(page, account, "fed.annual-return");

  await expect(getDeadlineCard(page)).toHaveText(
    /Annual return.*14 May 2027.*Friday.*Open from 15 Mar 2027.*Corporations Canada.*Open the filing page/,
  );
  await expect(getDeadlineCard(page)).toBeInViewport({ ratio: 1 });
});

test("acceptance check 4: a measured rule names its anchor and has no opening day", async ({
  page,
  account,
}) => {
  await openObligation(page, account, "cra.t2-return");

  await expect(getDeadlineCard(page)).toContainText("Measured from 31 Dec 2026 (tax year end)");
  await expect(getDeadlineCard(page)).not.toContainText("Open from");
});

test("acceptance check 5: Mark done cancels the queued reminders", async ({ page, account }) => {
  const obligation = await openObligation(page, account, "fed.isc-review");

  await markDoneToday(page);

  expect(await fetchReminderStates(account, obligation)).toEqual(["cancelled", "cancelled", "cancelled"]);
});

test("acceptance check 5: Undo restores the status and queues the reminders again", async ({
  page,
  account,
}) => {
  const obligation = await openObligation(page, account, "fed.isc-review");
  await markDoneToday(page);

  await getButton(page, "Undo").click();

  await expect(getDeadlineCard(page).getByText("Open", { exact: true })).toBeVisible();
  expect(await fetchReminderStates(account, obligation)).toEqual(["queued", "queued", "queued"]);
});

test("acceptance check 9: the language toggle shows the French text of the same section", async ({
  page,
  account,
}) => {
  await openObligation(page, account, "fed.annual-return");
  const source = page.getByTestId("source").first();
  await expect(source).toContainText("Canada Business Corporations Act, s. 263");

  await page.getByRole("radio", { name: "Français" }).click();

  await expect(source).toContainText("Loi canadienne sur les sociétés par actions, art. 263");
  await expect(source).toContainText("rapport annuel");
});

test("a source with no official French says so", async ({ page, account }) => {
  await openObligation(page, account, "bc.annual-report", { jurisdiction: "BC" });

  await page.getByRole("radio", { name: "Français" }).click();

  await expect(page.getByTestId("source").first()).toContainText("no official French version");
});

test("an unchecked date and section number are marked as such", async ({ page, account }) => {
  await openObligation(page, account, "mb.annual-meeting", { jurisdiction: "MB" }, [LAST_MEETING]);

  await expect(getDeadlineCard(page)).toContainText("Confirm it with the registry or agency.");
  await expect(page.getByTestId("source").first()).toContainText("Section number not checked");
});

test("a date moved off a weekend shows its statutory date", async ({ page, account }) => {
  await openObligation(page, account, "cra.tax-balance");

  await expect(getDeadlineCard(page)).toHaveText(/1 March 2027.*Statutory date 28 Feb 2027/);
});

test("an earlier date is shown with its source", async ({ page, account }) => {
  await openObligation(page, account, "cra.tax-balance", { fiscalYearEndMonth: 6, fiscalYearEndDay: 30 });

  await expect(getDeadlineCard(page)).toContainText("an earlier date: 30 Aug 2027Income Tax Act");
});

test("the steps lead from the anchor to the due date", async ({ page, account }) => {
  await openObligation(page, account, "cra.tax-balance");

  await expect(page.getByRole("listitem")).toHaveText([
    /tax year end31 December 2026/,
    /Add 2 months.*28 February 2027/,
    /weekend.*1 March 2027/,
  ]);
});

test("an assumption links to its question in the form", async ({ page, account }) => {
  await openObligation(page, account, "cra.tax-balance");
  await expect(page.getByText("Federal tax balance: 2 months after year end")).toBeVisible();

  await getButton(page, "Answer in the profile").click();

  await expect(page.getByText("When is its federal tax balance due?")).toBeInViewport();
});

test("Mark done records a chosen date and a note", async ({ page, account }) => {
  await openObligation(page, account, "cra.t2-return");

  await getButton(page, "Mark done").click();
  await page.getByLabel("Date filed").fill("2027-01-04");
  await page.getByLabel("Note").fill("Confirmation 4471");
  await getButton(page, "Confirm").click();

  await expect(getDeadlineCard(page)).toContainText("Done on 4 Jan 2027Confirmation 4471");
});

test("Not required this time closes the deadline without a filed date", async ({ page, account }) => {
  await openObligation(page, account, "cra.tax-balance");

  await getButton(page, /^Not required this time/).click();

  await expect(getDeadlineCard(page)).toHaveText(/Not required.*Closed without being filed/);
});

test("a meeting cannot be marked done without its date", async ({ page, account }) => {
  await openObligation(page, account, "fed.annual-meeting");

  await getButton(page, "Mark done").click();
  await getButton(page, "Confirm").click();

  await expect(page.getByRole("alert")).toHaveText("This is required.");
});

test("marking a meeting done records its event", async ({ page, account }) => {
  const obligation = await openObligation(page, account, "fed.annual-meeting", {}, [LAST_MEETING]);

  await markMeetingHeld(page, "2027-01-06");

  expect(await fetchEventDates(account, obligation)).toEqual(["2027-01-06", "2026-06-15"]);
});

test("undoing a meeting deletes its event", async ({ page, account }) => {
  const obligation = await openObligation(page, account, "fed.annual-meeting", {}, [LAST_MEETING]);
  await markMeetingHeld(page, "2027-01-06");

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Mark done")).toBeVisible();
  expect(await fetchEventDates(account, obligation)).toEqual(["2026-06-15"]);
});

test("a failed save is shown in the dialog, which keeps the note", async ({ page, account }) => {
  const { id } = await openObligation(page, account, "cra.t2-return");
  await getButton(page, "Mark done").click();
  await page.getByLabel("Note").fill("Confirmation 4471");
  await page.route(`**/api/obligations/${id}`, (route) => route.fulfill({ status: 500 }));

  await getButton(page, "Confirm").click();

  await expect(page.getByRole("dialog")).toContainText("Something went wrong.");
  await expect(page.getByLabel("Note")).toHaveValue("Confirmation 4471");
});
