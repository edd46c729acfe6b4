// An example is `[rule code, input, expected]`. The input overrides `buildProfile()` and may add `events` and
// `today`. `expected` is the next due date, some fields of the next deadline, or a list of either for a series.

export const GST = { taxAccounts: ["CIT", "GST_HST"] };
export const PAYROLL = { taxAccounts: ["CIT", "PAYROLL"] };

export function setIncorporation(incorporationDate, overrides = {}) {
  return { incorporationDate, ...overrides };
}

/** A corporation seen on the day that it is incorporated. */
export function incorporateOn(date) {
  return { incorporationDate: date, today: date };
}

/** A corporation seen on the last day of its fiscal year. */
export function endYearOn(date, overrides = {}) {
  const [, month, day] = date.split("-").map(Number);
  const isLeapDay = month === 2 && day === 29;
  return {
    fiscalYearEndMonth: month,
    fiscalYearEndDay: isLeapDay ? 28 : day,
    leapYearEndsOn29: isLeapDay,
    today: date,
    ...overrides,
  };
}

/** A corporation seen on the day of an event. */
export function recordEvent(type, date, overrides = {}) {
  return { events: [{ type, date }], today: date, ...overrides };
}

export const holdMeeting = (date, overrides) => recordEvent("annual_meeting", date, overrides);
export const changeDirector = (date, overrides) => recordEvent("director_change", date, overrides);
export const changeOffice = (date, overrides) => recordEvent("office_change", date, overrides);
export const changeControl = (date, overrides) => recordEvent("isc_register_change", date, overrides);

/** A federal corporation with one extra-provincial registration. */
export function registerIn(province, date, overrides = {}) {
  return { jurisdiction: "CA_FED", registrations: [{ jurisdiction: province, date }], ...overrides };
}

export function expectStated(openDate, dueDate) {
  return { openKind: "stated", openDate, dueDate };
}

export function expectMeasured(anchorDate, dueDate) {
  return { openKind: "measured", openDate: null, anchorDate, dueDate };
}

export function expectMoved(statutoryDate, dueDate) {
  return { statutoryDate, dueDate };
}
