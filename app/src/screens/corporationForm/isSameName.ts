import { foldText } from "@jalon/contract";

/** Phone keyboards substitute typographic quotes and append spaces, and users cannot see either difference. */
function normalizeName(name: string): string {
  return foldText(name).replace(/[\s'"‘“”]/g, "");
}

export function isSameName(typedName: string, legalName: string): boolean {
  return normalizeName(typedName) === normalizeName(legalName);
}
