export const MAX_COLUMN_COUNT = 500;
export const MAX_CELL_LENGTH = 500;
export const MAX_UNPACKED_MEGABYTES = 20;

export interface SheetRow {
  /** 1-based. */
  line: number;
  /** Trimmed, unless longer than `MAX_CELL_LENGTH`. */
  cells: string[];
}

/** A CSV file or one worksheet, as text and without its blank rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== "");
}
