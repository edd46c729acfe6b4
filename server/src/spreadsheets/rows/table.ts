import { MAX_IMPORT_ROWS } from "@jalon/contract";
import { COLUMNS, type Field } from "../columns.ts";
import { createFileError, createMissingColumnsError } from "../files/file-errors.ts";
import { MAX_COLUMN_COUNT, type Sheet, type SheetRow } from "../files/sheet.ts";
import { truncateText } from "../text.ts";
import { HEADING_SEARCH_ROW_COUNT, listMissingFields, mapColumnIndexes } from "./headings.ts";

/** The client list within a file. */
export interface Table {
  headings: string[];
  columnIndexes: Map<Field, number>;
  /** The rows below the headings. */
  rows: SheetRow[];
  ignoredSheets: string[];
}

/** Returns the first table that has the required headings. */
export function findTable(sheets: Sheet[]): Table {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADING_SEARCH_ROW_COUNT).map(({ cells: headings }, rowIndex) => ({
      sheet,
      rowIndex,
      headings,
      missingFields: listMissingFields(headings.slice(0, MAX_COLUMN_COUNT)),
    })),
  );
  const [bestCandidate] = candidates.sort(
    (first, second) => first.missingFields.length - second.missingFields.length,
  );
  if (!bestCandidate) throw createFileError("no_rows");

  const { sheet, rowIndex, headings, missingFields } = bestCandidate;
  const rows = sheet.rows.slice(rowIndex + 1);
  if (headings.length > MAX_COLUMN_COUNT) throw createFileError("range_too_large");
  if (missingFields.length > 0)
    throw createMissingColumnsError(missingFields.map((field) => COLUMNS[field].heading));
  if (rows.length === 0) throw createFileError("no_rows");
  if (rows.length > MAX_IMPORT_ROWS) throw createFileError("too_many_rows");
  return {
    headings,
    columnIndexes: mapColumnIndexes(headings),
    rows,
    ignoredSheets: sheets
      .filter((other) => other !== sheet && other.rows.length > 0)
      .map(({ name }) => truncateText(name)),
  };
}

/** Returns the text of `field` among `cells`, which is blank if the file has no such column. */
export function getCellText({ columnIndexes }: Table, cells: string[], field: Field): string {
  const index = columnIndexes.get(field);
  return index === undefined ? "" : (cells[index] ?? "");
}
