const FORMATTED_INTEGER = /^(\d{1,3}(?:,\d{3})+|\d+)(?:[.,]00?)?$/;
export const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;

/** Returns the digits of an integer in a spreadsheet's number format, or `text` if it is not one or was rounded. */
export function removeNumberFormat(text: string): string {
  const [, integer] = FORMATTED_INTEGER.exec(text) ?? [];
  if (integer !== undefined) return integer.replaceAll(",", "");
  const [, leadingDigit, decimals = "", exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  return decimals.length === Number(exponent) ? `${leadingDigit}${decimals}` : text;
}
