import {
  DATE_ORDERS,
  type DateAnswers,
  type DateField,
  type DateOrder,
  type DateQuestion,
  type IsoDate,
  type Language,
} from "@jalon/contract";
import type { DateReadings } from "../cells/date-readings.ts";
import { DATE_COLUMNS } from "../columns.ts";
import { MAX_CELL_LENGTH } from "../files/sheet.ts";
import { truncateText } from "../text.ts";
import { getCellText, type Table } from "./table.ts";

export interface ReadOptions {
  today: IsoDate;
  language: Language;
  dateAnswers: DateAnswers;
}

export interface DateColumn {
  /** The orders that fit every date in the column and the user's answer. */
  orders: DateOrder[];
  /** Set when those orders give different dates. */
  question?: DateQuestion;
}

interface DateCell {
  text: string;
  readings: DateReadings;
}

/** Keeps the first of the orders that read every cell alike. */
function listDistinctOrders(orders: DateOrder[], cells: DateCell[]): DateOrder[] {
  const dateLists = orders.map((order) => cells.map(({ readings }) => readings.get(order)).join());
  return orders.filter((_order, index) => dateLists.findIndex((list) => list === dateLists[index]) === index);
}

/** Returns the first of the cells that `orders` read in the most ways. */
function findExample(orders: DateOrder[], cells: DateCell[]): DateCell {
  const countDates = ({ readings }: DateCell): number =>
    new Set(orders.map((order) => readings.get(order))).size;
  return cells.reduce((example, cell) => (countDates(cell) > countDates(example) ? cell : example));
}

export function analyzeDateColumn(
  table: Table,
  field: DateField,
  { today, language, dateAnswers }: ReadOptions,
): DateColumn {
  const { listReadings, formatInWords } = DATE_COLUMNS[field].cell;
  const cells = table.rows
    .map((row) => getCellText(table, row.cells, field))
    .filter((text) => text !== "" && text.length <= MAX_CELL_LENGTH)
    .map((text) => ({ text, readings: listReadings(text, today) }))
    .filter(({ readings }) => readings.size > 0);
  const answer = dateAnswers[field];
  const fittingOrders = (answer ? [answer] : DATE_ORDERS).filter((order) =>
    cells.every(({ readings }) => readings.has(order)),
  );
  const orders = listDistinctOrders(fittingOrders, cells);
  if (orders.length <= 1) return { orders };

  const example = findExample(orders, cells);
  const choices = [...example.readings]
    .filter(([order]) => orders.includes(order))
    .map(([order, date]) => ({ order, label: formatInWords(date, language) }));
  const heading = getCellText(table, table.headings, field);
  return { orders, question: { field, heading, example: truncateText(example.text), choices } };
}
