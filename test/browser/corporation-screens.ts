import { findRow } from "../support/obligations.ts";
import { expect, signIn } from "./fixtures.ts";

/** About 150 deadlines a year. */
export const DENSE_PROFILE = {
  headOffice: "QC",
  taxAccounts: ["CIT", "GST_HST", "QST", "PAYROLL"],
  gstPeriod: "monthly",
  payrollRemitter: "threshold_2",
  incomeTaxInstalments: "monthly",
  extras: ["DIVIDENDS", "CNESST", "T4A"],
};

export const PAYROLL_PROFILE = { taxAccounts: ["CIT", "PAYROLL"] };

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getHorizonRows(page, text) {
  return page.getByTestId("horizon-row").filter({ hasText: text });
}

export async function openCorporationTab(page, name) {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Advances the clock instead of pressing Close, which would race with the toast's own timeout. */
export async function closeToast(page) {
  await expect(page.getByRole("alert")).toBeVisible();
  await page.clock.fastForward("01:00");
}

export function fetchCalendar(account, corporation) {
  return account.callApi("GET", `/corporations/${corporation.id}`);
}

async function addCalendar(account, profile, events) {
  const { corporation } = await account.addCorporation(profile);
  for (const event of events) await account.callApi("POST", `/corporations/${corporation.id}/events`, event);
  return fetchCalendar(account, corporation);
}

/** Adds a corporation through the API, opens its horizon and returns the corporation. */
export async function openHorizon(page, account, profile = {}, events = []) {
  const { corporation } = await addCalendar(account, profile, events);
  await signIn(page, account);
  await page.getByTestId("corporation-card").click();
  await expect(page.getByTestId("horizon-header")).toBeVisible();
  return corporation;
}

/** Adds a corporation through the API, opens its next obligation under `ruleCode` and returns the obligation. */
export async function openObligation(page, account, ruleCode, profile = {}, events = []) {
  const { obligations } = await addCalendar(account, profile, events);
  const pendingObligations = obligations.filter(({ status }) => status !== "done");
  const obligation = findRow(pendingObligations, ruleCode);
  await signIn(page, account);
  await page.goto(`/obligations/${obligation.id}`);
  await expect(page.getByTestId("deadline-card")).toBeVisible();
  return obligation;
}

export async function openEditForm(page) {
  await openCorporationTab(page, "Profile");
  await getButton(page, "Edit profile").click();
}
