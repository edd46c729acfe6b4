import { type Localized, MAX_CORPORATIONS, MAX_IMPORT_ROWS, UPLOAD_ERROR_MESSAGES } from "@jalon/contract";
import { localizeText, quoteText } from "../text.ts";
import { MAX_COLUMN_COUNT, MAX_UNPACKED_MEGABYTES } from "./sheet.ts";

/** The refusal of a whole file. The route responds with `messages` in the request's language. */
export class FileError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    readonly messages: Localized,
  ) {
    super(messages.en);
  }
}

const FILE_ERRORS = {
  file_too_large: { statusCode: 413, ...UPLOAD_ERROR_MESSAGES.file_too_large },
  unsupported_file_type: { statusCode: 415, ...UPLOAD_ERROR_MESSAGES.unsupported_file_type },
  not_utf8: {
    statusCode: 400,
    en: "The file is not UTF-8 text, so its accents would be garbled. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.",
    fr: "Le fichier n’est pas un texte UTF-8; ses accents seraient altérés. Dans Excel, choisissez Enregistrer sous, puis «\u00a0CSV UTF-8\u00a0» ou «\u00a0Classeur Excel (.xlsx)\u00a0».",
  },
  invalid_workbook: {
    statusCode: 400,
    en: "The file is not a readable XLSX workbook. Remove any password, then save it again as an Excel workbook (.xlsx) or as CSV UTF-8.",
    fr: "Le fichier n’est pas un classeur XLSX lisible. Retirez tout mot de passe, puis enregistrez-le de nouveau comme classeur Excel (.xlsx) ou en CSV UTF-8.",
  },
  workbook_too_large: {
    statusCode: 413,
    en: `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Copy the client list alone into a new file.`,
    fr: `Une fois décompressé, le classeur dépasse ${MAX_UNPACKED_MEGABYTES} Mo. Copiez seulement la liste de clients dans un nouveau fichier.`,
  },
  range_too_large: {
    statusCode: 413,
    en: `The file has more than ${MAX_COLUMN_COUNT} columns, or cells far below the list, even if they look empty. Copy the client list alone into a new file.`,
    fr: `Le fichier compte plus de ${MAX_COLUMN_COUNT} colonnes, ou des cellules loin sous la liste, même si elles semblent vides. Copiez seulement la liste de clients dans un nouveau fichier.`,
  },
  too_many_rows: {
    statusCode: 413,
    en: `The file has more than ${MAX_IMPORT_ROWS.toLocaleString("en")} rows, which is the limit for an import.`,
    fr: `Le fichier compte plus de ${MAX_IMPORT_ROWS.toLocaleString("fr")} lignes, la limite d’une importation.`,
  },
  no_rows: {
    statusCode: 400,
    en: "The file lists no corporations. It needs a row of headings, then one row per corporation.",
    fr: "Le fichier ne contient aucune société. Il faut une ligne d’en-têtes, puis une ligne par société.",
  },
} satisfies Record<string, Localized & { statusCode: number }>;

export function createFileError(code: keyof typeof FILE_ERRORS): FileError {
  const { statusCode, ...messages } = FILE_ERRORS[code];
  return new FileError(statusCode, code, messages);
}

export function createQuoteError(line: number): FileError {
  return new FileError(400, "invalid_quote", {
    en: `Line ${line} has a quotation mark (") that is unclosed or inside a cell. Remove it, or save the file again from a spreadsheet.`,
    fr: `La ligne ${line} contient un guillemet (") non fermé ou placé dans une cellule. Retirez-le, ou enregistrez de nouveau le fichier depuis un tableur.`,
  });
}

export function createMissingColumnsError(headings: Localized[]): FileError {
  const list = localizeText((language) =>
    headings.map((heading) => quoteText(heading[language], language)).join(", "),
  );
  return new FileError(400, "missing_columns", {
    en: `No column was found for ${list.en}. Add or rename the headings, as in the template.`,
    fr: `Aucune colonne n’a été trouvée pour ${list.fr}. Ajoutez ou renommez les en-têtes, comme dans le modèle.`,
  });
}

export function createRepeatedColumnError(heading: string): FileError {
  return new FileError(400, "repeated_column", {
    en: `Two columns have the heading ${quoteText(heading, "en")}. Remove or rename one.`,
    fr: `Deux colonnes portent l’en-tête ${quoteText(heading, "fr")}. Retirez-en une ou renommez-la.`,
  });
}

export function createAccountLimitError(storedCount: number, newCount: number): FileError {
  return new FileError(409, "corporation_limit", {
    en: `An account holds up to ${MAX_CORPORATIONS.toLocaleString("en")} corporations. Yours has ${storedCount.toLocaleString("en")}, and this file would add ${newCount.toLocaleString("en")}.`,
    fr: `Un compte peut contenir ${MAX_CORPORATIONS.toLocaleString("fr")} sociétés. Le vôtre en compte ${storedCount.toLocaleString("fr")}, et ce fichier en ajouterait ${newCount.toLocaleString("fr")}.`,
  });
}
