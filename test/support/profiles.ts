export const TODAY = "2027-01-07";

/** A federal corporation of 2019-03-15 with a 31 December year end, based in Ontario. */
export function buildProfile(overrides = {}) {
  const jurisdiction = overrides.jurisdiction ?? "CA_FED";
  return {
    legalName: "Maple Works Inc.",
    jurisdiction,
    incorporationDate: "2019-03-15",
    fiscalYearEndMonth: 12,
    fiscalYearEndDay: 31,
    taxAccounts: ["CIT"],
    ...(jurisdiction === "CA_FED" && { headOffice: "ON" }),
    ...overrides,
  };
}
