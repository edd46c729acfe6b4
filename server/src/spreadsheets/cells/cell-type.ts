import type { DateOrder, IsoDate, Language, Localized } from "@jalon/contract";

export type ParseResult<Value> = { value: Value; problem?: undefined } | { problem: Localized };

export interface ColumnContext {
  today: IsoDate;
  /** The orders that fit every date in the column; empty when its rows contradict each other. */
  dateOrders: readonly DateOrder[];
}

/** Converts between a cell's text and its value. `parse` reads back whatever `format` writes. */
export interface CellType<Value> {
  /** `text` is trimmed and not blank. A value of undefined means unanswered. */
  parse: (text: string, context: ColumnContext) => ParseResult<Value | undefined>;
  format: (value: Value, language: Language) => string;
}
