import {
  DENSE_PROFILE,
  getButton,
  getHorizonRows,
  getVisibleText,
  openHorizon,
  PAYROLL_PROFILE,
} from "./corporation-screens.ts";
import { expect, test } from "./fixtures.ts";

test("the first screen of a dense calendar shows what is next, what is open and the months", async ({
  page,
  account,
}) => {
  await openHorizon(page, account, DENSE_PROFILE);

  await expect(getButton(page, /^Next: 12 Jan · 5 days left/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("checkbox", { name: /Open now/ })).toBeInViewport();
  await expect(page.getByTestId("horizon-header")).toBeInViewport({ ratio: 1 });
  await expect(getHorizonRows(page).first()).toBeInViewport({ ratio: 1 });
});

test("the months and the disclaimer stay in view while the rows scroll", async ({ page, account }) => {
  await openHorizon(page, account, DENSE_PROFILE);

  await getHorizonRows(page, "T2 Corporation").scrollIntoViewIfNeeded();

  await expect(page.getByTestId("horizon-header")).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, "Information only, not professional advice.")).toBeInViewport();
});

test("the summary leads with an overdue deadline", async ({ page, account }) => {
  await openHorizon(page, account, {}, [{ type: "director_change", date: "2026-12-21" }]);

  await expect(getButton(page, /^Was due 5 Jan · 2 days late/)).toBeVisible();
});

test("a row reads as a sentence to a screen reader", async ({ page, account }) => {
  await openHorizon(page, account);

  await expect(getHorizonRows(page, "Annual return").getByRole("button")).toHaveAccessibleName(
    "Annual return, for 2027, is due 14 May 2027. Upcoming, 127 days left. Open from 15 March 2027.",
  );
});

test("a measured row names the date that it is counted from", async ({ page, account }) => {
  await openHorizon(page, account);

  await expect(getHorizonRows(page, "T2 Corporation")).toHaveText(/30 Jun.*Measured from 31 Dec 2026/);
});

test("a monthly series is one row until it is expanded", async ({ page, account }) => {
  await openHorizon(page, account, PAYROLL_PROFILE);
  await expect(getHorizonRows(page, "Monthly payroll remittance")).toHaveCount(1);

  await getButton(page, /^Show 11 more/).click();

  await expect(getHorizonRows(page, "Monthly payroll remittance")).toHaveCount(12);
});

test("a category chip filters the rows", async ({ page, account }) => {
  await openHorizon(page, account, PAYROLL_PROFILE);

  await page.getByRole("radio", { name: "Payroll" }).click();

  await expect(getHorizonRows(page)).toHaveText([/^Monthly payroll remittance/, /^T4 slips/]);
});

test("Open now filters the rows to those that are open", async ({ page, account }) => {
  await openHorizon(page, account, PAYROLL_PROFILE);

  await page.getByRole("checkbox", { name: "2 Open now" }).click();

  await expect(getHorizonRows(page)).toHaveText([/^Monthly payroll remittance/, /^Yearly review/]);
});

test("a filter without matches offers to show everything", async ({ page, account }) => {
  await openHorizon(page, account);
  await page.getByRole("checkbox", { name: "0 Overdue" }).click();

  await getButton(page, "Show all deadlines").click();

  await expect(getHorizonRows(page, "Annual return")).toBeVisible();
});

test("a first annual return beyond twelve months is listed under Later", async ({ page, account }) => {
  await openHorizon(page, account, { incorporationDate: "2026-11-10" });

  const laterCard = page.getByRole("heading", { name: "Later" }).locator("..");

  await expect(getButton(laterCard, /^Annual return/)).toContainText("9 Jan 2028");
});

test("Not covered lists duties outside the calendar", async ({ page, account }) => {
  await openHorizon(page, account);

  await expect(page.getByRole("heading", { name: "Not covered" }).locator("..")).toContainText("Licences");
});

test("Subscribe in Calendar opens the feed's landing page", async ({ page, context, account }) => {
  const { feedToken } = await openHorizon(page, account);
  const feedRequest = context.waitForEvent("request", (request) => request.url().includes("/feeds/"));

  await getButton(page, "Subscribe in Calendar").click();

  expect(new URL((await feedRequest).url()).pathname).toBe(`/feeds/${feedToken}`);
});

test("an unknown corporation shows that it no longer exists", async ({ page, account }) => {
  await openHorizon(page, account);

  await page.goto("/corporations/00000000-0000-4000-8000-000000000000");

  await expect(page.getByText("This no longer exists.")).toBeVisible();
});
