import { type Corporation, foldText } from "@jalon/contract";
import type { CorporationSortOrder } from "../../store/preferencesSlice";
import { compareText } from "../../utils/text";

/** Sorts after every due date. */
const NO_DUE_DATE = "9999-12-31";

interface IndexEntry {
  corporation: Corporation;
  sortKey: string;
  searchText: string;
}

/** Sorts `corporations`, archived ones last, and folds their text once, so that each keystroke only filters. */
export function indexCorporations(
  corporations: Corporation[],
  sortOrder: CorporationSortOrder,
): IndexEntry[] {
  const entries = corporations.map((corporation) => {
    const { legalName, corpNumber, businessNumber, neq, nextObligation } = corporation;
    const searchText = foldText([legalName, corpNumber, businessNumber, neq].join("\n"));
    const dueDate = nextObligation?.dueDate ?? NO_DUE_DATE;
    return { corporation, searchText, sortKey: sortOrder === "deadline" ? dueDate + searchText : searchText };
  });
  return entries.sort(
    (left, right) =>
      Number(left.corporation.archived) - Number(right.corporation.archived) ||
      compareText(left.sortKey, right.sortKey),
  );
}

/** Returns the corporations whose name or numbers contain every word of `query`. */
export function searchCorporations(index: IndexEntry[], query: string): Corporation[] {
  const terms = foldText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map(({ corporation }) => corporation);
}
