import {
  fetchCalendar,
  getButton,
  getHorizonRows,
  getVisibleText,
  openEditForm,
  openHorizon,
} from "./corporation-screens.ts";
import { expect, signIn, test } from "./fixtures.ts";

function getSelect(page, name) {
  return page.getByRole("combobox", { name, exact: true });
}

async function fillNewCorporation(page, account, answers = {}) {
  const {
    jurisdiction = "Ontario",
    incorporationDate = "2019-03-15",
    month = "December",
    day = "31",
  } = answers;
  await signIn(page, account);
  await getButton(page, "Add your first corporation").click();
  await page.getByLabel("Legal name").fill("Maple Works Inc.");
  await getSelect(page, "Jurisdiction").selectOption(jurisdiction);
  await page.getByLabel("Incorporation date").fill(incorporationDate);
  await getSelect(page, "Month").selectOption(month);
  await getSelect(page, "Day").selectOption(day);
  if (answers.businessNumber) await page.getByLabel("Business number").fill(answers.businessNumber);
}

async function fetchSavedCorporations(page, account) {
  await expect(page.getByTestId("horizon-header")).toBeVisible();
  return (await account.callApi("GET", "/corporations")).corporations;
}

test("acceptance check 2: a federal annual return is open from 15 March and due 60 days later", async ({
  page,
  account,
}) => {
  await fillNewCorporation(page, account, { jurisdiction: "Federal" });
  await getSelect(page, "Head office").selectOption("Ontario");

  await getButton(page, "Save").click();

  await expect(getHorizonRows(page, "Annual return")).toHaveText(/14 May.*Open from 15 Mar/);
});

test("acceptance check 3: a Nova Scotia annual statement is open from 1 August", async ({
  page,
  account,
}) => {
  await fillNewCorporation(page, account, { jurisdiction: "Nova Scotia", incorporationDate: "2020-08-20" });

  await getButton(page, "Save").click();

  await expect(getHorizonRows(page, "Annual statement")).toContainText("Open from 1 Aug");
});

for (const { description, answers, message } of [
  {
    description: "acceptance check 11: a year end of 31 February",
    answers: { month: "February" },
    message: "That month has no such day.",
  },
  {
    description: "a year end of 29 February",
    answers: { month: "February", day: "29" },
    message: /Enter 28/,
  },
  {
    description: "a future incorporation date",
    answers: { incorporationDate: "2027-01-08" },
    message: "The date cannot be in the future.",
  },
  {
    description: "an eight-digit business number",
    answers: { businessNumber: "12345678" },
    message: "A business number has 9 digits.",
  },
]) {
  test(`${description} shows its error, keeps the form and saves nothing`, async ({ page, account }) => {
    await fillNewCorporation(page, account, answers);

    await getButton(page, "Save").click();

    await expect(page.getByRole("alert")).toHaveText(message);
    await expect(page.getByLabel("Legal name")).toHaveValue("Maple Works Inc.");
    expect(await account.callApi("GET", "/corporations")).toEqual({ corporations: [] });
  });
}

test("the first of several errors is scrolled into view", async ({ page, account }) => {
  await fillNewCorporation(page, account, { incorporationDate: "2030-01-01", businessNumber: "1" });

  await getButton(page, "Save").click();

  await expect(page.getByText("The date cannot be in the future.")).toBeInViewport();
});

test("correcting the month clears the error of the day", async ({ page, account }) => {
  await fillNewCorporation(page, account, { month: "February" });
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toBeVisible();

  await getSelect(page, "Month").selectOption("March");

  await expect(page.getByRole("alert")).toBeHidden();
});

test("a partly typed optional date is an error rather than an empty answer", async ({ page, account }) => {
  await fillNewCorporation(page, account);
  await getButton(page, "More").click();
  await page.getByLabel("Amalgamation or continuance date").pressSequentially("06");

  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText("Enter a real date");
});

test("a federal head office and the GST/HST period must be answered", async ({ page, account }) => {
  await fillNewCorporation(page, account, { jurisdiction: "Federal" });
  await page.getByRole("checkbox", { name: /^GST\/HST/ }).click();

  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toHaveText(["This is required.", "This is required."]);
});

test("an annual GST/HST filer that pays instalments gets four of them", async ({ page, account }) => {
  await fillNewCorporation(page, account);
  await page.getByRole("checkbox", { name: /^GST\/HST/ }).press("Space");
  await page.getByRole("radio", { name: "Annually" }).click();
  await page
    .getByRole("radiogroup", { name: /sales tax by instalments/ })
    .getByText("Yes")
    .click();

  await getButton(page, "Save").click();

  await expect(getHorizonRows(page, "GST/HST instalment")).toHaveCount(4);
});

test("a business number is accepted as printed", async ({ page, account }) => {
  await fillNewCorporation(page, account, { businessNumber: "12345 6782 RC0001" });

  await getButton(page, "Save").click();

  expect(await fetchSavedCorporations(page, account)).toMatchObject([{ businessNumber: "123456782" }]);
});

test("the next three deadlines are previewed before saving", async ({ page, account }) => {
  await fillNewCorporation(page, account, { jurisdiction: "Federal" });

  await expect(page.getByTestId("preview")).toHaveText(/1 Mar 2027.*14 May 2027.*30 Jun 2027$/);
});

test("the first year end is asked when two are lawful", async ({ page, account }) => {
  await fillNewCorporation(page, account, { incorporationDate: "2026-03-28", month: "March" });

  await page.getByRole("radio", { name: "31 Mar 2027" }).click();
  await getButton(page, "Save").click();

  expect(await fetchSavedCorporations(page, account)).toMatchObject([{ firstYearEnd: "2027-03-31" }]);
});

test("changing the year end discards the chosen first year end", async ({ page, account }) => {
  await fillNewCorporation(page, account, { incorporationDate: "2026-03-28", month: "March" });
  await page.getByRole("radio", { name: "31 Mar 2027" }).click();

  await getSelect(page, "Month").selectOption("December");
  await getButton(page, "Save").click();

  const [corporation] = await fetchSavedCorporations(page, account);
  expect(corporation).not.toHaveProperty("firstYearEnd");
});

test("a double tap on Save adds one corporation", async ({ page, account }) => {
  await fillNewCorporation(page, account);

  await getButton(page, "Save").dblclick();

  expect(await fetchSavedCorporations(page, account)).toHaveLength(1);
});

test("a retry after a lost response adds one corporation", async ({ page, account }) => {
  await fillNewCorporation(page, account);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort("timedout");
  };
  await page.route("**/api/corporations", dropResponse, { times: 1 });
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("can’t be reached");

  await getButton(page, "Save").click();

  expect(await fetchSavedCorporations(page, account)).toHaveLength(1);
});

test("declining to discard changes keeps the typed text", async ({ page, account }) => {
  await fillNewCorporation(page, account);

  await getButton(page, "Cancel").click();
  await getButton(page, "Keep editing").click();

  await expect(page.getByLabel("Legal name")).toHaveValue("Maple Works Inc.");
});

test("the browser's back button asks before discarding changes", async ({ page, account }) => {
  await fillNewCorporation(page, account);

  await page.goBack();
  await getButton(page, "Discard").click();

  await expect(getButton(page, "Add your first corporation")).toBeVisible();
});

test("an edit lists the deadlines that it moved", async ({ page, account }) => {
  await openHorizon(page, account);
  await openEditForm(page);

  await page.getByRole("radio", { name: "3 months after year end" }).click();
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText("from 1 Mar 2027 to 31 Mar 2027");
});

test("a registration prompt opens the form at its question", async ({ page, account }) => {
  const corporation = await openHorizon(page, account, { headOffice: "AB" }, [
    { type: "annual_meeting", date: "2026-06-15" },
  ]);
  const dateInput = page.getByLabel("When was it registered in Alberta?");

  await getButton(page, "When was it registered in Alberta?").click();
  await expect(dateInput).toBeInViewport();
  await dateInput.fill("2019-04-10");
  await getButton(page, "Save").click();

  await expect(getHorizonRows(page, "Alberta extra-provincial annual return")).toBeVisible();
  expect((await fetchCalendar(account, corporation)).corporation.prompts).toEqual([]);
});

test("a corporation is deleted only once its name is typed", async ({ page, account }) => {
  await openHorizon(page, account);
  await openEditForm(page);
  await getButton(page, "Delete corporation").click();
  await page.getByLabel("Type its name to confirm").fill("Maple");
  await expect(getButton(page, "Delete")).toBeDisabled();

  await page.getByLabel("Type its name to confirm").fill("Maple Works Inc.");
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "Add your first corporation")).toBeVisible();
  expect(await account.callApi("GET", "/corporations")).toEqual({ corporations: [] });
});
