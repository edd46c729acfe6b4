import { MONTH_LENGTHS, splitDate, type TaxAccount } from "@jalon/contract";
import type { Field, FieldMessages, RowValues } from "../columns.ts";
import { ROW_MESSAGES } from "../messages.ts";

/** The yes/no columns, with the accounts that each stands for and the field of a frequency written in it. */
const ACCOUNT_COLUMNS = [
  { field: "gstAccount", accounts: ["GST_HST"], frequencyField: "gstPeriod" },
  { field: "qstAccount", accounts: ["QST"], frequencyField: "gstPeriod" },
  { field: "gstQstAccount", accounts: ["GST_HST", "QST"], frequencyField: "gstPeriod" },
  { field: "payrollAccount", accounts: ["PAYROLL"], frequencyField: "payrollRemitter" },
] as const;

export interface ParsedCells {
  values: RowValues;
  problems: FieldMessages;
}

/** Sets `field`, or reports a problem on `sourceField` if the row already gives it another value. */
function mergeValue<Name extends Field>(
  { values, problems }: ParsedCells,
  field: Name,
  value: RowValues[Name],
  sourceField: Field,
): void {
  values[field] ??= value;
  if (values[field] !== value) problems.set(sourceField, ROW_MESSAGES.contradiction);
}

function mergeYearEnd(cells: ParsedCells): void {
  const { values } = cells;
  if (values.yearEnd !== undefined) {
    const { month, day } = splitDate(values.yearEnd);
    mergeValue(cells, "fiscalYearEndMonth", month, "yearEnd");
    if (values.fiscalYearEndMonth === month) mergeValue(cells, "fiscalYearEndDay", day, "yearEnd");
  } else if (values.fiscalYearEndMonth !== undefined) {
    values.fiscalYearEndDay ??= MONTH_LENGTHS[values.fiscalYearEndMonth - 1];
  }
}

function mergeTaxAccounts(cells: ParsedCells): void {
  const { values, problems } = cells;
  const answers = new Map<TaxAccount, boolean>(
    (values.taxAccounts ?? ["CIT"]).map((account) => [account, true]),
  );
  for (const { field, accounts, frequencyField } of ACCOUNT_COLUMNS) {
    const value = values[field];
    if (value === undefined) continue;
    if (typeof value === "string") mergeValue(cells, frequencyField, value, field);
    const isRegistered = value !== false;
    for (const account of accounts) {
      if (answers.get(account) === !isRegistered) problems.set(field, ROW_MESSAGES.contradiction);
      answers.set(account, isRegistered);
    }
  }
  // Without a list of accounts, a frequency implies its account; otherwise its deadlines would be missing.
  if (values.taxAccounts === undefined) {
    if (values.gstPeriod && !answers.has("GST_HST")) answers.set("GST_HST", true);
    if ((values.payrollRemitter || values.quebecPayroll) && !answers.has("PAYROLL"))
      answers.set("PAYROLL", true);
  }
  values.taxAccounts = [...answers.keys()].filter((account) => answers.get(account));
}

/** Fills in the profile fields of `cells` that a file can give through other columns. */
export function mergeColumns(cells: ParsedCells): void {
  mergeYearEnd(cells);
  mergeTaxAccounts(cells);
}
