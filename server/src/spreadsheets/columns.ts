import type { DateField, GstPeriod, IsoDate, Localized, PayrollRemitter, Profile } from "@jalon/contract";
import type { CellType } from "./cells/cell-type.ts";
import { dateCell, type DateCellType, yearEndCell } from "./cells/date-cells.ts";
import * as terms from "./cells/terms.ts";
import {
  createAccountCell,
  createChoiceCell,
  createChoiceListCell,
  dateListCell,
  dayCell,
  identifierCell,
  monthCell,
  registrationsCell,
  textCell,
} from "./cells/value-cells.ts";
import * as headingAliases from "./heading-aliases.ts";

export interface ColumnValues extends Required<Profile> {
  /** Only its month and day count. */
  yearEnd: IsoDate;
  lastAnnualMeeting: IsoDate;
  meetingYearEnd: IsoDate;
  yearEndChanges: IsoDate[];
  archived: boolean;
  gstAccount: boolean | GstPeriod;
  qstAccount: boolean | GstPeriod;
  gstQstAccount: boolean | GstPeriod;
  payrollAccount: boolean | PayrollRemitter;
}

export type Field = keyof ColumnValues;

/** The answered cells of one row. */
export type RowValues = Partial<ColumnValues>;

/** A problem or warning per field of one row. */
export type FieldMessages = Map<Field, Localized>;

interface Column<Value> {
  heading: Localized;
  /** Other headings, comma-separated. Where a file has several, the earliest in this list is read. */
  aliases?: string;
  cell: CellType<Value>;
  /** Another way to give a field, which the template and the export leave out. */
  isImportOnly?: true;
}

const booleanCell = createChoiceCell(terms.BOOLEAN_TERMS);
const instalmentsCell = createChoiceCell(terms.INSTALMENT_TERMS);
const salesTaxAccountCell = createAccountCell(terms.GST_PERIOD_TERMS);

/** The columns of the template, the import and the export, in order. A field's name is also a heading. */
const COLUMN_DEFINITIONS = {
  legalName: {
    heading: { en: "Legal name", fr: "Dénomination sociale" },
    aliases: `Corporation name, Corporate name, Corp name, Company name, Nom légal, Dénomination, Raison sociale,
      Nom de la société, Nom de l’entreprise, Corporation, Company, Société, Entreprise, Compagnie, Entity name,
      Entity, Business name, Client name, Nom du client, Name, Nom, Client, Customer`,
    cell: textCell,
  },
  jurisdiction: {
    heading: { en: "Jurisdiction", fr: "Régime de constitution" },
    aliases: `Jurisdiction of incorporation, Province of incorporation, Incorporated in, Juridiction,
      Lieu de constitution, Territoire de constitution, Province de constitution, Loi constitutive, Compétence,
      Charte, Ressort, Régime, Province, Prov, Province/Territory, Province ou territoire, Territoire`,
    cell: createChoiceCell(terms.JURISDICTION_TERMS),
  },
  incorporationDate: {
    heading: { en: "Incorporation date", fr: "Date de constitution" },
    aliases: `Date of incorporation, Date incorporated, Incorporated on, Inc. date, Incorp. date,
      Date d’incorporation, Constituée le, Incorporée le, Incorporated, Incorporation, Constitution`,
    cell: dateCell,
  },
  yearEnd: {
    heading: { en: "Fiscal year end", fr: "Fin d’exercice" },
    aliases: `Fiscal year end date, Financial year end, Tax year end, Year end, Year end date, Fiscal YE, FYE, YE,
      Date de fin d’exercice, Fin de l’exercice, Fin d’exercice financier, Fin d’année financière, Fin d’année`,
    cell: yearEndCell,
  },
  taxAccounts: {
    heading: { en: "Tax accounts", fr: "Comptes fiscaux" },
    aliases: "Tax account, CRA accounts, Program accounts, Comptes de taxes, Accounts, Comptes, Taxes",
    cell: createChoiceListCell(terms.TAX_ACCOUNT_TERMS),
  },
  gstPeriod: {
    heading: { en: "GST/HST period", fr: "Période de TPS/TVH" },
    aliases: `${headingAliases.GST_PERIOD_ALIASES}, Sales tax returns`,
    cell: createChoiceCell(terms.GST_PERIOD_TERMS),
  },
  headOffice: {
    heading: { en: "Head office", fr: "Siège" },
    aliases:
      "Head office province, Registered office province, Province du siège, Province du siège social, Siège social",
    cell: createChoiceCell(terms.PROVINCE_TERMS),
  },
  lastAnnualMeeting: {
    heading: { en: "Last annual meeting", fr: "Dernière assemblée annuelle" },
    aliases: `Last annual meeting date, Date of last annual meeting, Last AGM, Last AGM date, Dernière assemblée,
      Date de la dernière assemblée, Dernière AGA, Annual meeting, Assemblée annuelle, AGM date, AGM, AGA`,
    cell: dateCell,
  },
  businessNumber: {
    heading: { en: "Business number", fr: "Numéro d’entreprise" },
    aliases:
      "CRA business number, Business no., BN, BN number, BN9, CRA BN, CRA number, No d’entreprise, N° d’entreprise, NE",
    cell: identifierCell,
  },
  corpNumber: {
    heading: { en: "Corporation number", fr: "Numéro de société" },
    aliases: `Corporation no., Corp. no., Incorporation number, Company number,
      Registry number, Numéro de la société, No de société, N° de société`,
    cell: identifierCell,
  },
  neq: {
    heading: { en: "NEQ", fr: "NEQ" },
    aliases: "NEQ number, Québec enterprise number, Numéro d’entreprise du Québec",
    cell: identifierCell,
  },
  payrollRemitter: {
    heading: { en: "Payroll remitter type", fr: "Versements à l’ARC" },
    aliases: "Remitter type, Remitter, CRA remittances, Type d’auteur de versements, Auteur de versements",
    cell: createChoiceCell(terms.REMITTER_TERMS),
  },
  quebecPayroll: {
    heading: { en: "Revenu Québec remittances", fr: "Versements à Revenu Québec" },
    cell: createChoiceCell(terms.QUEBEC_PAYROLL_TERMS),
  },
  gstCalendarYear: {
    heading: { en: "Sales tax on the calendar year", fr: "Taxes selon l’année civile" },
    cell: booleanCell,
  },
  gstInstalments: {
    heading: { en: "Sales tax instalments", fr: "Acomptes de taxes" },
    aliases: headingAliases.GST_INSTALMENT_ALIASES,
    cell: booleanCell,
  },
  balanceDueMonths: {
    heading: { en: "Federal tax balance due", fr: "Délai du solde d’impôt fédéral" },
    cell: createChoiceCell(terms.BALANCE_DUE_TERMS),
  },
  incomeTaxInstalments: {
    heading: { en: "Federal instalments", fr: "Acomptes fédéraux" },
    aliases: `${headingAliases.FEDERAL_INSTALMENT_ALIASES}, Instalments, Installments, Acomptes provisionnels`,
    cell: instalmentsCell,
  },
  quebecInstalments: {
    heading: { en: "Québec instalments", fr: "Acomptes du Québec" },
    aliases: headingAliases.QUEBEC_INSTALMENT_ALIASES,
    cell: instalmentsCell,
  },
  albertaInstalments: {
    heading: { en: "Alberta instalments", fr: "Acomptes de l’Alberta" },
    aliases: headingAliases.ALBERTA_INSTALMENT_ALIASES,
    cell: booleanCell,
  },
  establishments: {
    heading: { en: "Other establishments", fr: "Autres établissements" },
    aliases: "Établissements",
    cell: createChoiceListCell(terms.PROVINCE_TERMS),
  },
  registrations: {
    heading: { en: "Extra-provincial registrations", fr: "Enregistrements extraprovinciaux" },
    cell: registrationsCell,
  },
  extras: {
    heading: { en: "Other filings", fr: "Autres déclarations" },
    cell: createChoiceListCell(terms.EXTRA_TERMS),
  },
  anniversaryDate: {
    heading: { en: "Amalgamation or continuance date", fr: "Date de fusion ou de prorogation" },
    aliases: "Amalgamation date, Continuance date, Date de fusion, Date de prorogation",
    cell: dateCell,
  },
  firstYearEnd: { heading: { en: "First year end", fr: "Fin du premier exercice" }, cell: dateCell },
  leapYearEndsOn29: {
    heading: { en: "Leap year ends on 29 February", fr: "Fin le 29 février en année bissextile" },
    cell: booleanCell,
  },
  yearEndChanges: {
    heading: { en: "Year-end changes", fr: "Changements de fin d’exercice" },
    cell: dateListCell,
  },
  meetingYearEnd: {
    heading: { en: "Year end of the last meeting", fr: "Exercice visé par la dernière assemblée" },
    cell: dateCell,
  },
  archived: { heading: { en: "Archived", fr: "Archivée" }, cell: booleanCell },
  fiscalYearEndMonth: {
    heading: { en: "Year end month", fr: "Mois de fin d’exercice" },
    aliases: "FYE month, YE month, Fin d’exercice (mois)",
    cell: monthCell,
    isImportOnly: true,
  },
  fiscalYearEndDay: {
    heading: { en: "Year end day", fr: "Jour de fin d’exercice" },
    aliases: "FYE day, YE day, Fin d’exercice (jour)",
    cell: dayCell,
    isImportOnly: true,
  },
  gstAccount: {
    heading: { en: "GST/HST", fr: "TPS/TVH" },
    aliases: `GST, HST, HST/GST, TPS, TVH, ${headingAliases.GST_ACCOUNT_ALIASES}`,
    cell: salesTaxAccountCell,
    isImportOnly: true,
  },
  qstAccount: {
    heading: { en: "QST", fr: "TVQ" },
    aliases: headingAliases.QST_ACCOUNT_ALIASES,
    cell: salesTaxAccountCell,
    isImportOnly: true,
  },
  gstQstAccount: { heading: { en: "GST/QST", fr: "TPS/TVQ" }, cell: salesTaxAccountCell, isImportOnly: true },
  payrollAccount: {
    heading: { en: "Payroll", fr: "Paie" },
    aliases: "Has payroll, Source deductions, Paye, DAS, Retenues à la source, Payroll number",
    cell: createAccountCell(terms.REMITTER_TERMS),
    isImportOnly: true,
  },
} as const;

export const COLUMNS: { [Name in Field]: Column<ColumnValues[Name]> } = COLUMN_DEFINITIONS;
export const DATE_COLUMNS: Record<DateField, { cell: DateCellType }> = COLUMN_DEFINITIONS;
export const FIELDS = Object.keys(COLUMNS) as Field[];

export function isDateField(field: Field): field is DateField {
  return "listReadings" in COLUMNS[field].cell;
}
