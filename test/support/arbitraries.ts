import {
  EVENT_TYPES,
  EXTRAS,
  GST_PERIODS,
  INSTALMENT_FREQUENCIES,
  JURISDICTIONS,
  PAYROLL_REMITTERS,
  PROVINCES,
  QUEBEC_PAYROLL_FREQUENCIES,
  shiftDate,
  splitDate,
  TAX_ACCOUNTS,
} from "@jalon/contract";
import fc from "fast-check";
import { TODAY } from "./profiles.ts";

export const SEED = 20270107;

/** Days from `minOffset` to `maxOffset` days after `TODAY`. */
export function generateDate(minOffset, maxOffset) {
  return fc.integer({ min: minOffset, max: maxOffset }).map((offset) => shiftDate(TODAY, offset));
}

const monthEnds = fc
  .integer({ min: 1, max: 12 })
  .map((month) => new Date(Date.UTC(2027, month, 0)).toISOString());

export const yearEnds = fc.oneof({ arbitrary: monthEnds, weight: 2 }, generateDate(0, 364)).map((date) => {
  const { month, day } = splitDate(date);
  return { fiscalYearEndMonth: month, fiscalYearEndDay: day };
});

export const PROFILE_FIELDS = {
  jurisdiction: fc.constantFrom("CA_FED", "QC", ...JURISDICTIONS),
  incorporationDate: fc.oneof(generateDate(-800, 0), generateDate(-9000, 0)),
  taxAccounts: fc.subarray([...TAX_ACCOUNTS]),
  neq: fc.constant("1171234567"),
  headOffice: fc.constantFrom(...PROVINCES),
  establishments: fc.subarray([...PROVINCES], { maxLength: 3 }),
  leapYearEndsOn29: fc.boolean(),
  balanceDueMonths: fc.constantFrom(2, 3),
  incomeTaxInstalments: fc.constantFrom(...INSTALMENT_FREQUENCIES),
  albertaInstalments: fc.boolean(),
  gstPeriod: fc.constantFrom(...GST_PERIODS),
  gstCalendarYear: fc.boolean(),
  gstInstalments: fc.boolean(),
  payrollRemitter: fc.constantFrom(...PAYROLL_REMITTERS),
  quebecPayroll: fc.constantFrom(...QUEBEC_PAYROLL_FREQUENCIES),
  extras: fc.subarray([...EXTRAS]),
};

export const profiles = fc
  .tuple(
    fc.record(PROFILE_FIELDS, { requiredKeys: ["jurisdiction", "incorporationDate", "taxAccounts"] }),
    yearEnds,
    fc.subarray([...PROVINCES], { maxLength: 2 }),
  )
  .map(([fields, yearEnd, provinces]) => ({
    legalName: "Generated Inc.",
    ...fields,
    ...yearEnd,
    registrations: provinces.map((jurisdiction) => ({ jurisdiction, date: fields.incorporationDate })),
  }));

export const eventTypes = fc.constantFrom("annual_meeting", ...EVENT_TYPES);

export const eventLists = fc
  .array(fc.record({ type: eventTypes, date: generateDate(-900, 0) }), { maxLength: 5 })
  .map((events) => events.map((event, index) => ({ ...event, id: `event-${index}`, forYearEnd: null })));
