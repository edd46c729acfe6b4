import { formatMonth, formatMonthDay, type Localized } from "@jalon/contract";
import { localizeText, quoteText } from "./text.ts";

/** Problems and warnings about one cell, shown after its column and value. */
export const ROW_MESSAGES = {
  invalidDate: {
    en: "This is not a real date with a day, month and year. Write it like 2019-03-15.",
    fr: "Ce n’est pas une date réelle avec jour, mois et année. Écrivez-la comme 2019-03-15.",
  },
  invalidDateList: {
    en: "Write the dates like 2022-06-30; 2025-03-31.",
    fr: "Écrivez les dates comme 2022-06-30; 2025-03-31.",
  },
  serialNumber: {
    en: "This is a spreadsheet’s serial number. Format the column as dates and save the file again.",
    fr: "C’est un numéro de série de tableur. Appliquez un format de date à la colonne et enregistrez de nouveau le fichier.",
  },
  invalidYearEnd: {
    en: "This is not a real month and day. Write it like 31 December, or give the month alone.",
    fr: "Ce n’est pas un jour réel de l’année. Écrivez-le comme 31 décembre, ou indiquez seulement le mois.",
  },
  firstOfMonth: {
    en: "A spreadsheet stores a month as its first day, so this may mean the month’s end. Enter the last day, or for a year that ends on the 1st use “Year end month” and “Year end day” columns.",
    fr: "Un tableur enregistre un mois comme son premier jour; il peut donc s’agir de la fin du mois. Entrez le dernier jour ou, pour un exercice terminé le 1er, utilisez les colonnes «\u00a0Mois de fin d’exercice\u00a0» et «\u00a0Jour de fin d’exercice\u00a0».",
  },
  invalidMonth: {
    en: "Enter a month’s name, or its number from 1 to 12.",
    fr: "Entrez le nom d’un mois, ou son numéro de 1 à 12.",
  },
  invalidDay: { en: "Enter a day from 1 to 31.", fr: "Entrez un jour de 1 à 31." },
  invalidRegistrations: {
    en: "Give each province with its registration date, like AB 2021-05-01; BC 2022-09-15.",
    fr: "Indiquez chaque province et sa date d’enregistrement, comme AB 2021-05-01; BC 2022-09-15.",
  },
  scientificNotation: {
    en: "The spreadsheet rounded this number. Format the column as text and enter it again.",
    fr: "Le tableur a arrondi ce numéro. Appliquez le format Texte à la colonne et entrez-le de nouveau.",
  },
  extraCell: {
    en: "The row has more cells than there are headings. A cell that contains the separator must be in quotation marks.",
    fr: "La ligne compte plus de cellules que d’en-têtes. Une cellule qui contient le séparateur doit être entre guillemets.",
  },
  contradiction: {
    en: "Another column of this row gives a different answer.",
    fr: "Une autre colonne de cette ligne donne une réponse différente.",
  },
  blankGstPeriod: {
    en: "Not given, so annual returns are assumed. Monthly or quarterly deadlines would be missing.",
    fr: "Non indiquée; des déclarations annuelles sont présumées. Les échéances mensuelles ou trimestrielles manqueraient.",
  },
  blankHeadOffice: {
    en: "Not given for a federal corporation, so its provincial deadlines may be missing.",
    fr: "Non indiqué pour une société fédérale; ses échéances provinciales peuvent donc manquer.",
  },
  ignoredTaxColumn: {
    en: "This column is not imported, so deadlines may be missing. Give the answer under one of the template’s headings.",
    fr: "Cette colonne n’est pas importée; des échéances peuvent donc manquer. Donnez la réponse sous l’un des en-têtes du modèle.",
  },
  ignoredFederalCell: {
    en: "The row is imported as a provincial or territorial corporation. If it is federal, write “Federal” in a “Jurisdiction” column.",
    fr: "La ligne est importée comme société provinciale ou territoriale. Si elle est fédérale, écrivez «\u00a0Fédéral\u00a0» dans une colonne «\u00a0Régime de constitution\u00a0».",
  },
  frequencyWithoutAccount: {
    en: "This adds no deadline, because the row does not list that tax account.",
    fr: "Cela n’ajoute aucune échéance, car la ligne n’indique pas ce compte fiscal.",
  },
} satisfies Record<string, Localized>;

export function describeUnknownChoice(labelList: Localized): Localized {
  return {
    en: `This is not recognized. Choose from: ${labelList.en}.`,
    fr: `Cette valeur n’est pas reconnue. Choix possibles\u00a0: ${labelList.fr}.`,
  };
}

export function describeAmbiguousDate(labels: Localized[], isColumnMixed: boolean): Localized {
  const cause: Localized = isColumnMixed
    ? {
        en: "the column mixes different orders of day and month",
        fr: "la colonne mêle différents ordres du jour et du mois",
      }
    : {
        en: "no row settles the order of day and month",
        fr: "aucune ligne n’établit l’ordre du jour et du mois",
      };
  return {
    en: `This could be ${labels.map(({ en }) => en).join(" or ")}, and ${cause.en}.`,
    fr: `Il peut s’agir du ${labels.map(({ fr }) => fr).join(" ou du ")}, et ${cause.fr}.`,
  };
}

export function describeDayOrYear(month: number, day: number, year: number): Localized {
  const withDay = localizeText((language) =>
    quoteText(formatMonthDay(month, day, language, "long"), language),
  );
  const monthAlone = localizeText((language) => quoteText(formatMonth(month, language, "long"), language));
  return {
    en: `${day} could be the day or the year ${year}. Write ${withDay.en}, or ${monthAlone.en} for the month’s end.`,
    fr: `${day} peut être le jour ou l’année ${year}. Écrivez ${withDay.fr}, ou ${monthAlone.fr} pour la fin du mois.`,
  };
}

export function describeUnnamedColumn(columnIndex: number): Localized {
  return { en: `Column ${columnIndex + 1}`, fr: `Colonne ${columnIndex + 1}` };
}

/** Names a corporation at `line` of the file or, without a `line`, in the account. */
export function describeCorporation(legalName: string, line: number | undefined): Localized {
  const location: Localized =
    line === undefined
      ? { en: "already in your account", fr: "déjà dans votre compte" }
      : { en: `on line ${line}`, fr: `à la ligne ${line}` };
  return localizeText((language) => `${quoteText(legalName, language)}, ${location[language]}`);
}

/** How a row relates to the `other` corporation that it matches. */
export const MATCH_MESSAGES = {
  duplicate: (other) => ({
    en: `Duplicate of ${other.en}. This row adds and changes nothing.`,
    fr: `Doublon de ${other.fr}. Cette ligne n’ajoute et ne modifie rien.`,
  }),
  numberConflict: (other) => ({
    en: `Duplicate of the number of ${other.en}. If this is another corporation, correct the number.`,
    fr: `Doublon du numéro de ${other.fr}. S’il s’agit d’une autre société, corrigez le numéro.`,
  }),
  nameConflict: (other) => ({
    en: `Same name and jurisdiction as ${other.en}, but another incorporation date. If they are two corporations, give each its business number.`,
    fr: `Même nom et même régime que ${other.fr}, mais la date de constitution diffère. S’il s’agit de deux sociétés, indiquez le numéro d’entreprise de chacune.`,
  }),
  distinct: (other) => ({
    en: `Same name as ${other.en}. Their numbers differ, so this is a separate corporation.`,
    fr: `Même nom que ${other.fr}. Leurs numéros diffèrent; il s’agit donc d’une société distincte.`,
  }),
} satisfies Record<string, (other: Localized) => Localized>;
