import { DATE_ORDERS, type DateQuestion, type IsoDate } from "@jalon/contract";
import type { NewCorporation } from "../../corporations/create.ts";
import type { ColumnContext } from "../cells/cell-type.ts";
import { iterateChunks } from "../../chunks.ts";
import { isBlankCell } from "../cells/value-cells.ts";
import { COLUMNS, type Field, type FieldMessages, FIELDS, isDateField } from "../columns.ts";
import { MAX_CELL_LENGTH, type SheetRow } from "../files/sheet.ts";
import { analyzeDateColumn, type DateColumn, type ReadOptions } from "./date-orders.ts";
import { mergeColumns, type ParsedCells } from "./merge-columns.ts";
import { getCellText, type Table } from "./table.ts";
import { addProblem, validateRow } from "./validate-row.ts";

export interface ParsedRow extends SheetRow {
  /** Undefined when the row has a problem. */
  corporation: NewCorporation | undefined;
  problems: FieldMessages;
  /** The index of a value to the right of the last heading, or -1. It suggests that the row's cells are shifted. */
  extraCellIndex: number;
}

function parseCell<Name extends Field>(
  { values, problems }: ParsedCells,
  field: Name,
  text: string,
  context: ColumnContext,
): void {
  if (text.length > MAX_CELL_LENGTH) return addProblem(problems, field, "too_long");
  if (field === "legalName" ? text === "" : isBlankCell(text)) return;
  const result = COLUMNS[field].cell.parse(text, context);
  if (result.problem) problems.set(field, result.problem);
  else values[field] = result.value;
}

function parseRow(
  table: Table,
  row: SheetRow,
  dateColumns: Map<Field, DateColumn>,
  today: IsoDate,
): ParsedRow {
  const parsedCells: ParsedCells = { values: {}, problems: new Map() };
  const { problems } = parsedCells;
  const extraCellIndex = row.cells.findIndex((cell, index) => index >= table.headings.length && cell !== "");
  if (extraCellIndex !== -1) return { ...row, corporation: undefined, problems, extraCellIndex };

  for (const field of table.columnIndexes.keys()) {
    const dateOrders = dateColumns.get(field)?.orders ?? DATE_ORDERS;
    parseCell(parsedCells, field, getCellText(table, row.cells, field), { today, dateOrders });
  }
  mergeColumns(parsedCells);
  return { ...row, corporation: validateRow(parsedCells, today), problems, extraCellIndex };
}

export async function parseRows(
  table: Table,
  options: ReadOptions,
): Promise<{ rows: ParsedRow[]; dateQuestions: DateQuestion[] }> {
  const dateColumns = new Map<Field, DateColumn>(
    FIELDS.filter(isDateField).map((field) => [field, analyzeDateColumn(table, field, options)]),
  );
  const rows: ParsedRow[] = [];
  for await (const chunk of iterateChunks(table.rows)) {
    rows.push(...chunk.map((row) => parseRow(table, row, dateColumns, options.today)));
  }
  return { rows, dateQuestions: [...dateColumns.values()].flatMap(({ question }) => question ?? []) };
}
