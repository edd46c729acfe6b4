import { Temporal } from "temporal-polyfill";
import { expect } from "vitest";
import { listLinkedIds, test } from "../../../test/support/reminders.ts";
import { rollCalendars } from "../calendars/roll.ts";
import { sendDigests } from "./send-digests.ts";

const FIRST_DATE = "2027-01-08";
/** In both standard and daylight time, these include 07:00, 08:00 and 09:00 in Toronto. */
const UTC_HOURS = [11, 12, 13, 14];

function addDays(date, days) {
  return Temporal.PlainDate.from(date).add({ days }).toString();
}

function listExpectedDates({ dueDate, earlierDate }) {
  const dates = new Set([-30, -7, -1, 1].map((offset) => addDays(dueDate, offset)));
  if (earlierDate) dates.add(addDays(earlierDate, -1));
  return [...dates];
}

/** Runs the worker's tasks on each of `dates`, and returns each email's Toronto time and linked obligations. */
async function simulateDates({ clock, dependencies, mailbox }, dates) {
  const deliveries = [];
  for (const instant of dates.flatMap((date) => UTC_HOURS.map((hour) => `${date}T${hour}:00:00Z`))) {
    clock.setInstant(instant);
    await rollCalendars(dependencies);
    await sendDigests(dependencies);
    const localTime = Temporal.Instant.from(instant).toZonedDateTimeISO("America/Toronto").toPlainDateTime();
    for (const { text } of mailbox.messages.splice(0))
      deliveries.push({ localTime, ids: listLinkedIds(text) });
  }
  return deliveries;
}

test(
  "over a year, each reminder is in exactly one email, at 08:00 on its day",
  { timeout: 300_000 },
  async ({ server, account }) => {
    const { corporation } = await account.addCorporation({
      jurisdiction: "NB",
      incorporationDate: "2019-02-13",
      taxAccounts: ["CIT", "GST_HST", "PAYROLL"],
      gstPeriod: "quarterly",
    });
    const { corporation: secondCorporation } = await account.addCorporation({
      incorporationDate: "2019-09-09",
    });
    const dates = Array.from({ length: 365 }, (_, index) => addDays(FIRST_DATE, index));

    const deliveries = await simulateDates(server, dates);

    const calendars = await Promise.all(
      [corporation, secondCorporation].map(({ id }) => account.callApi("GET", `/corporations/${id}`)),
    );
    const reminders = calendars
      .flatMap(({ obligations }) => obligations)
      .flatMap((obligation) => listExpectedDates(obligation).map((date) => ({ date, id: obligation.id })));
    const expected = dates
      .map((date) => [
        `${date}T08:00:00`,
        reminders
          .filter((row) => row.date === date)
          .map(({ id }) => id)
          .sort(),
      ])
      .filter(([, ids]) => ids.length > 0);
    expect(deliveries.map(({ localTime, ids }) => [localTime.toString(), ids.sort()])).toEqual(expected);
    // Both daylight-saving changes are among the mornings with mail.
    expect(expected.map(([localTime]) => localTime)).toEqual(
      expect.arrayContaining(["2027-03-14T08:00:00", "2027-11-07T08:00:00"]),
    );
  },
);
