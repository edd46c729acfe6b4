import {
  type ImportRow,
  type Language,
  type Localized,
  MAX_CORPORATIONS,
  type Profile,
} from "@jalon/contract";
import type { NewCorporation } from "../../corporations/create.ts";
import { iterateChunks } from "../../chunks.ts";
import { COLUMNS, type FieldMessages } from "../columns.ts";
import { createAccountLimitError } from "../files/file-errors.ts";
import { describeCorporation, describeUnnamedColumn, MATCH_MESSAGES, ROW_MESSAGES } from "../messages.ts";
import { quoteText, truncateText } from "../text.ts";
import { CorporationIndex, type Match } from "./duplicates.ts";
import { findIgnoredCellWarning, type IgnoredColumn, listIgnoredColumns } from "./ignored-columns.ts";
import type { ParsedRow } from "./parse-rows.ts";
import { getCellText, type Table } from "./table.ts";
import { listWarnings } from "./validate-row.ts";

export interface ImportPlan {
  rows: ImportRow[];
  newCorporations: NewCorporation[];
  ignoredColumns: string[];
}

/** Per row. It bounds the response for a file with hundreds of ignored columns. */
const MAX_IGNORED_CELL_WARNING_COUNT = 5;

const COLON: Localized = { en: ":", fr: "\u00a0:" };

function formatCellMessage(heading: string, text: string, message: Localized, language: Language): string {
  const subject = text === "" ? heading : `${heading} ${quoteText(text, language)}`;
  return `${subject}${COLON[language]} ${message[language]}`;
}

function formatMessages(table: Table, row: ParsedRow, messages: FieldMessages, language: Language): string[] {
  return [...messages].map(([field, message]) => {
    const heading = getCellText(table, table.headings, field) || COLUMNS[field].heading[language];
    return formatCellMessage(heading, getCellText(table, row.cells, field), message, language);
  });
}

function formatProblems(table: Table, row: ParsedRow, language: Language): string[] {
  const extraText = row.cells[row.extraCellIndex];
  if (extraText === undefined) return formatMessages(table, row, row.problems, language);
  const heading = describeUnnamedColumn(row.extraCellIndex)[language];
  return [formatCellMessage(heading, extraText, ROW_MESSAGES.extraCell, language)];
}

function formatIgnoredCellWarnings(
  columns: IgnoredColumn[],
  cells: string[],
  profile: Profile,
  language: Language,
): string[] {
  const warnings = columns.flatMap((column) => {
    const text = truncateText(cells[column.index] ?? "");
    const warning = findIgnoredCellWarning(column, text, profile);
    return warning ? formatCellMessage(column.heading, text, warning, language) : [];
  });
  return warnings.slice(0, MAX_IGNORED_CELL_WARNING_COUNT);
}

function describeMatch({ kind, other }: Match): Localized {
  return MATCH_MESSAGES[kind](describeCorporation(other.profile.legalName, other.line));
}

function buildImportRow(
  table: Table,
  row: ParsedRow,
  match: Match | undefined,
  language: Language,
): ImportRow {
  const identity = { line: row.line, name: truncateText(getCellText(table, row.cells, "legalName")) };
  if (!row.corporation)
    return { ...identity, status: "invalid", problems: formatProblems(table, row, language), warnings: [] };

  if (match?.kind === "numberConflict" || match?.kind === "nameConflict") {
    const field = match.kind === "numberConflict" ? "businessNumber" : "legalName";
    const problems = formatMessages(table, row, new Map([[field, describeMatch(match)]]), language);
    return { ...identity, status: "invalid", problems, warnings: [] };
  }

  const { profile, events, archived } = row.corporation;
  const isDuplicate = match?.kind === "duplicate";
  const warnings = isDuplicate ? [] : formatMessages(table, row, listWarnings(profile), language);
  return {
    ...identity,
    status: isDuplicate ? "duplicate" : "new",
    corporation: profile,
    events: events
      .map(({ type, date, forYearEnd }) => ({ type, date, forYearEnd }))
      .sort((first, second) => second.date.localeCompare(first.date)),
    archived,
    problems: [],
    warnings: match ? [describeMatch(match)[language], ...warnings] : warnings,
  };
}

/** Decides which of `parsedRows` to add to an account that holds `storedProfiles`, and reports on each row. */
export async function planImport(
  table: Table,
  parsedRows: ParsedRow[],
  storedProfiles: Profile[],
  language: Language,
): Promise<ImportPlan> {
  const index = new CorporationIndex();
  for (const profile of storedProfiles) index.addProfile(profile);

  const ignoredColumns = listIgnoredColumns(table, language);
  const rows: ImportRow[] = [];
  const newCorporations: NewCorporation[] = [];

  function planRow(parsedRow: ParsedRow): void {
    const { corporation, line, cells } = parsedRow;
    const row = buildImportRow(
      table,
      parsedRow,
      corporation && index.findMatch(corporation.profile),
      language,
    );
    rows.push(row);
    if (corporation && row.status === "new") {
      row.warnings.push(...formatIgnoredCellWarnings(ignoredColumns, cells, corporation.profile, language));
      index.addProfile(corporation.profile, line);
      newCorporations.push(corporation);
    }
  }

  for await (const chunk of iterateChunks(parsedRows)) chunk.forEach(planRow);
  if (storedProfiles.length + newCorporations.length > MAX_CORPORATIONS)
    throw createAccountLimitError(storedProfiles.length, newCorporations.length);
  return { rows, newCorporations, ignoredColumns: ignoredColumns.map(({ heading }) => heading) };
}
