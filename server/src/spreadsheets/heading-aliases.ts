/** Pairs each of the comma-separated `subjects` with each of `qualifiers`, in English and French word order. */
function combineAliases(subjects: string, qualifiers: string): string {
  return subjects
    .split(",")
    .flatMap((subject) =>
      qualifiers.split(",").flatMap((qualifier) => [`${subject} ${qualifier}`, `${qualifier} ${subject}`]),
    )
    .join();
}

const GST_NAMES = "GST/HST, HST/GST, GST, HST, TPS/TVH, TPS, TVH";
const QST_NAMES = "QST, TVQ";
const SALES_TAX_NAMES = `${GST_NAMES}, GST/QST, TPS/TVQ, Sales tax, Taxes`;
const INSTALMENT_WORDS = "instalments, installments, acomptes, acomptes de, acomptes provisionnels";
const ACCOUNT_WORDS =
  "registered, registrant, number, account, numéro, numéro de, no, no de, n°, n° de, inscrit";
const PERIOD_WORDS = `period, frequency, freq, reporting period, filing frequency, filing period, filing,
  période, période de, fréquence, fréquence de, fréquence des, déclarations de`;

export const GST_PERIOD_ALIASES = combineAliases(SALES_TAX_NAMES, PERIOD_WORDS);
export const GST_INSTALMENT_ALIASES = combineAliases(SALES_TAX_NAMES, INSTALMENT_WORDS);
export const GST_ACCOUNT_ALIASES = combineAliases(GST_NAMES, ACCOUNT_WORDS);
export const QST_ACCOUNT_ALIASES = combineAliases(QST_NAMES, ACCOUNT_WORDS);
export const QUEBEC_INSTALMENT_ALIASES = combineAliases("Québec, QC", INSTALMENT_WORDS);
export const ALBERTA_INSTALMENT_ALIASES = combineAliases("Alberta, AB", INSTALMENT_WORDS);
export const FEDERAL_INSTALMENT_ALIASES = combineAliases(
  "Federal, Income tax, Corporate tax, Corp tax, Tax, T2, Impôt",
  INSTALMENT_WORDS,
);
