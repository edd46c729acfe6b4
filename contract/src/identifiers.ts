const SEPARATORS = /[\s.\u2010-\u2015-]/g;

/** Returns the nine digits of a business number as printed ("12345 6782 RC0001"), or undefined if malformed. */
export function parseBusinessNumber(text: string): string | undefined {
  return /^(\d{9})(?:[a-z]{2}\d{4})?$/i.exec(text.replace(SEPARATORS, ""))?.[1];
}

/** Returns the ten digits of a Québec enterprise number as printed, or undefined if malformed. */
export function parseNeq(text: string): string | undefined {
  return /^\d{10}$/.exec(text.replace(SEPARATORS, ""))?.[0];
}
