import { collectFacts } from "@jalon/calendar";
import type { IsoDate, Language } from "@jalon/contract";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { StoredCalendar } from "../calendars/queries.ts";
import type { Database } from "../db/database.ts";
import { buildYearEnd } from "./cells/date-readings.ts";
import { COLUMNS, type ColumnValues, type Field, FIELDS, type RowValues } from "./columns.ts";
import { writeCsv } from "./files/csv.ts";

const EXPORTED_FIELDS = FIELDS.filter((field) => !COLUMNS[field].isImportOnly);

/** Includes the events that recurring deadlines are counted from: the last meeting and each year-end change. */
function toRowValues(
  { profile, events, archived }: Pick<StoredCalendar, "profile" | "events" | "archived">,
  today: IsoDate,
): RowValues {
  const facts = collectFacts(profile, events, today);
  const lastMeeting = facts.meetings.at(-1);
  const hasChosenYearEnd = events.some(
    ({ id, forYearEnd }) => id === lastMeeting?.eventId && forYearEnd !== null,
  );
  const yearEndChanges = facts.fiscalCalendar.changes.map(({ firstYearEnd }) => firstYearEnd);
  return {
    ...profile,
    yearEnd: buildYearEnd(profile.fiscalYearEndMonth, profile.fiscalYearEndDay),
    yearEndChanges: yearEndChanges.length > 0 ? yearEndChanges : undefined,
    lastAnnualMeeting: lastMeeting?.date,
    meetingYearEnd: hasChosenYearEnd ? lastMeeting?.yearEnd : undefined,
    archived,
  };
}

function formatCell<Name extends Field>(
  field: Name,
  value: ColumnValues[Name] | undefined,
  language: Language,
): string {
  return value === undefined ? "" : COLUMNS[field].cell.format(value, language);
}

function writeCorporations(rows: RowValues[], language: Language): Promise<string> {
  return writeCsv(
    EXPORTED_FIELDS.map((field) => COLUMNS[field].heading[language]),
    rows,
    (values) => EXPORTED_FIELDS.map((field) => formatCell(field, values[field], language)),
    language,
  );
}

export function writeTemplate(language: Language): Promise<string> {
  return writeCorporations([], language);
}

/** Returns a user's corporations as CSV, by name. */
export async function exportCorporations(
  db: Database,
  userId: string,
  today: IsoDate,
  language: Language,
): Promise<string> {
  const corporations = await db
    .selectFrom("corporations")
    .select(({ selectFrom }) => [
      "profile",
      "archived",
      jsonArrayFrom(selectFrom("events").selectAll().whereRef("corporationId", "=", "corporations.id")).as(
        "events",
      ),
    ])
    .where("userId", "=", userId)
    .execute();
  const collator = new Intl.Collator(language);
  const rows = corporations
    .sort((first, second) => collator.compare(first.profile.legalName, second.profile.legalName))
    .map((corporation) => toRowValues(corporation, today));
  return writeCorporations(rows, language);
}
