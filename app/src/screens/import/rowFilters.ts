import type { ImportRow } from "@jalon/contract";

export const ROW_FILTERS = ["all", "new", "invalid", "flagged", "duplicate"] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

export function filterRows(rows: ImportRow[], filter: RowFilter): ImportRow[] {
  if (filter === "all") return rows;
  if (filter === "flagged")
    return rows.filter(({ status, warnings }) => status === "new" && warnings.length > 0);
  return rows.filter(({ status }) => status === filter);
}
