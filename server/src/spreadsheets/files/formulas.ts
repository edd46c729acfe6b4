/** Apostrophes, then one of the characters that csv-stringify's `escape_formulas` prefixes with an apostrophe. */
const ESCAPED_FORMULA = /^'+[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** Protects an apostrophe of the user's own from `unescapeFormula`. */
export function escapeApostrophe(text: string): string {
  return ESCAPED_FORMULA.test(text) ? `'${text}` : text;
}
