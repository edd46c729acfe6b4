import type { Language, Localized, Profile } from "@jalon/contract";
import { isBlankCell, isNegativeAnswer } from "../cells/value-cells.ts";
import { describeUnnamedColumn, ROW_MESSAGES } from "../messages.ts";
import { splitWords, toLookupKey, truncateText } from "../text.ts";
import type { Table } from "./table.ts";

/** A heading with one of these words probably decides which deadlines a corporation has. */
const TAX_WORD =
  /^(gst|hst|qst|tps|tvh|tvq|payroll|paie|das|remittances?|install?ments?|acomptes?|t4a?|t5|t5018|t1135|eht|cnesst)$/;

const FEDERAL_KEY = /^(fed|federale?|cbca|lcsa)$/;

export interface IgnoredColumn {
  index: number;
  heading: string;
  isTaxColumn: boolean;
}

/** Returns each column that has a heading or a value but is mapped to no field. */
export function listIgnoredColumns(
  { headings, columnIndexes, rows }: Table,
  language: Language,
): IgnoredColumn[] {
  const mappedIndexes = new Set(columnIndexes.values());
  return headings.flatMap((text, index) => {
    const isEmpty = text === "" && rows.every(({ cells }) => !cells[index]);
    if (mappedIndexes.has(index) || isEmpty) return [];
    const heading = truncateText(text) || describeUnnamedColumn(index)[language];
    return { index, heading, isTaxColumn: splitWords(heading).some((word) => TAX_WORD.test(word)) };
  });
}

/** Returns a warning if ignoring `text` may leave `profile` with missing or wrong deadlines. */
export function findIgnoredCellWarning(
  { isTaxColumn }: IgnoredColumn,
  text: string,
  profile: Profile,
): Localized | undefined {
  if (isBlankCell(text)) return undefined;
  if (isTaxColumn) return isNegativeAnswer(text) ? undefined : ROW_MESSAGES.ignoredTaxColumn;
  const contradictsJurisdiction = profile.jurisdiction !== "CA_FED" && FEDERAL_KEY.test(toLookupKey(text));
  return contradictsJurisdiction ? ROW_MESSAGES.ignoredFederalCell : undefined;
}
