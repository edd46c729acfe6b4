import { getRule } from "@jalon/calendar";
import {
  type DetailedObligation,
  DISCLAIMER,
  formatPeriodLabel,
  type IsoDate,
  type Language,
  type Localized,
  type Obligation,
  type Rule,
  type Status,
} from "@jalon/contract";
import { sql } from "kysely";
import { OBLIGATION_COLUMNS, toObligation } from "../calendars/responses.ts";
import type { Database } from "../db/database.ts";
import { writeCsv } from "./files/csv.ts";

interface Deadline extends Pick<DetailedObligation, "earlierDate" | "note"> {
  legalName: string;
  businessNumber: string | null;
  obligation: Obligation;
  rule: Rule;
}

interface DeadlineColumn {
  heading: Localized;
  format: (deadline: Deadline, language: Language) => string | null;
}

const STATUS_LABELS: Record<Status | "not_required", Localized> = {
  upcoming: { en: "Upcoming", fr: "À venir" },
  open: { en: "Open", fr: "Ouverte" },
  due_soon: { en: "Due soon", fr: "Imminente" },
  overdue: { en: "Overdue", fr: "En retard" },
  done: { en: "Done", fr: "Faite" },
  unconfirmed: { en: "To confirm", fr: "À confirmer" },
  not_required: { en: "Not required", fr: "Non requise" },
};

const DEADLINE_COLUMNS: DeadlineColumn[] = [
  { heading: { en: "Corporation", fr: "Société" }, format: ({ legalName }) => legalName },
  {
    heading: { en: "Business number", fr: "Numéro d’entreprise" },
    format: ({ businessNumber }) => businessNumber,
  },
  { heading: { en: "Filing", fr: "Obligation" }, format: ({ rule }, language) => rule.title[language] },
  {
    heading: { en: "Period", fr: "Période" },
    format: ({ obligation }, language) => formatPeriodLabel(obligation.periodLabel, language),
  },
  { heading: { en: "Due date", fr: "Échéance" }, format: ({ obligation }) => obligation.dueDate },
  {
    heading: { en: "Earlier date in a second source", fr: "Date antérieure selon une autre source" },
    format: ({ earlierDate }) => earlierDate,
  },
  { heading: { en: "Where", fr: "Où" }, format: ({ rule }, language) => rule.authority.name[language] },
  {
    heading: { en: "Status", fr: "État" },
    format: ({ obligation: { notRequired, status } }, language) =>
      STATUS_LABELS[notRequired ? "not_required" : status][language],
  },
  {
    heading: { en: "Date filed", fr: "Date de production" },
    format: ({ obligation }) => obligation.filedDate,
  },
  { heading: { en: "Note", fr: "Note" }, format: ({ note }) => note },
  // A column, unlike a footer row, survives sorting and filtering.
  {
    heading: { en: "Disclaimer", fr: "Avertissement" },
    format: (_deadline, language) => DISCLAIMER.line[language],
  },
];

/** Returns every deadline on a user's calendars as CSV, done or not, by due date. */
export async function exportDeadlines(
  db: Database,
  userId: string,
  today: IsoDate,
  language: Language,
): Promise<string> {
  const corporations = db
    .selectFrom("corporations")
    .select([
      "id as ownerId",
      sql<string>`profile->>'legalName'`.as("legalName"),
      sql<string | null>`profile->>'businessNumber'`.as("businessNumber"),
    ])
    .where("userId", "=", userId);
  // Materializing parses each profile once instead of once per deadline.
  const rows = await db
    .with(
      (cte) => cte("owners").materialized(),
      () => corporations,
    )
    .selectFrom("obligations")
    .innerJoin("owners", "ownerId", "corporationId")
    .select([...OBLIGATION_COLUMNS, "corporationId", "earlierDate", "note", "legalName", "businessNumber"])
    .where("suspendedOn", "is", null)
    .orderBy("dueDate")
    .orderBy("legalName")
    .orderBy("ruleCode")
    .execute();

  function formatRecord(row: (typeof rows)[number]): string[] {
    const deadline = {
      ...row,
      obligation: toObligation(row, row.corporationId, today),
      rule: getRule(row.ruleCode),
    };
    return DEADLINE_COLUMNS.map(({ format }) => format(deadline, language) ?? "");
  }

  const headings = DEADLINE_COLUMNS.map(({ heading }) => heading[language]);
  return writeCsv(headings, rows, formatRecord, language);
}
