import { COLUMNS, type Field, FIELDS } from "../columns.ts";
import { createRepeatedColumnError } from "../files/file-errors.ts";
import { toLookupKey } from "../text.ts";

/** Titles and notes can take up the rows above the headings. */
export const HEADING_SEARCH_ROW_COUNT = 30;

const MAX_HEADING_LENGTH = 100;

interface HeadingMatch {
  field: Field;
  /** Of several columns that match one field, the lowest rank is read. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeadingMatch>(
  FIELDS.flatMap((field) => {
    const { heading, aliases } = COLUMNS[field];
    const spellings = [field, heading.en, heading.fr, ...(aliases?.split(",") ?? [])];
    return spellings.map((spelling, rank) => [toLookupKey(spelling), { field, rank }] as const);
  }),
);

/** Also matches a known heading that has a remark in parentheses, which ranks after every exact match. */
function matchHeading(text: string): HeadingMatch | undefined {
  if (text === "" || text.length > MAX_HEADING_LENGTH) return undefined;
  // "Client #" is not "Client".
  const heading = text.replace(/(?<=.)#/, " number");
  const exactMatch = MATCHES_BY_KEY.get(toLookupKey(heading));
  if (exactMatch) return exactMatch;
  const match = MATCHES_BY_KEY.get(toLookupKey(heading.replace(/\(.*\)/s, "")));
  return match && { field: match.field, rank: match.rank + MATCHES_BY_KEY.size };
}

export function countKnownHeadings(cells: string[]): number {
  return new Set(cells.flatMap((cell) => matchHeading(cell)?.field ?? [])).size;
}

/** Returns the required fields that no cell of `headings` names. */
export function listMissingFields(headings: string[]): Field[] {
  const fields = new Set(headings.map((heading) => matchHeading(heading)?.field));
  const yearEndField = fields.has("fiscalYearEndMonth") ? "fiscalYearEndMonth" : "yearEnd";
  const requiredFields: Field[] = ["legalName", "jurisdiction", "incorporationDate", yearEndField];
  return requiredFields.filter((field) => !fields.has(field));
}

/** Returns the index of the column to read for each field that `headings` name, from left to right. */
export function mapColumnIndexes(headings: string[]): Map<Field, number> {
  const matches = headings.flatMap((heading, index) => {
    const match = matchHeading(heading);
    return match ? [{ ...match, heading, index }] : [];
  });
  const bestMatches = new Map<Field, (typeof matches)[number]>();
  for (const match of matches.sort((first, second) => first.rank - second.rank)) {
    const bestMatch = bestMatches.get(match.field);
    if (bestMatch?.rank === match.rank) throw createRepeatedColumnError(match.heading);
    if (!bestMatch) bestMatches.set(match.field, match);
  }
  const columns = [...bestMatches.values()].sort((first, second) => first.index - second.index);
  return new Map(columns.map(({ field, index }) => [field, index]));
}
