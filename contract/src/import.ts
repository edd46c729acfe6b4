import { type InferType, object, string } from "yup";
import { MAX_CORPORATIONS } from "./corporation.ts";
import type { CorporationEvent } from "./event.ts";
import type { Localized } from "./language.ts";
import type { Profile } from "./profile.ts";

export const CSV_MEDIA_TYPE = "text/csv";
export const XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export const MAX_IMPORT_ROWS = MAX_CORPORATIONS;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;

/** The refusals that the app can give before it uploads a file. */
export const UPLOAD_ERROR_MESSAGES = {
  file_too_large: {
    en: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Copy the client list alone into a new file.`,
    fr: `Le fichier dépasse ${MAX_IMPORT_MEGABYTES}\u00A0Mo. Copiez seulement la liste de clients dans un nouveau fichier.`,
  },
  unsupported_file_type: {
    en: "Only CSV and XLSX files can be imported. Save the list as an Excel workbook (.xlsx) or as CSV UTF-8.",
    fr: "Seuls les fichiers CSV et XLSX sont acceptés. Enregistrez la liste comme classeur Excel (.xlsx) ou en CSV UTF-8.",
  },
} satisfies Record<string, Localized>;

export const DATE_ORDERS = ["day_first", "month_first", "year_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const dateOrderSchema = string().oneOf(DATE_ORDERS);

/** The query of `POST /corporations/import`. Each parameter but `preview` answers a `DateQuestion`. */
export const importQuerySchema = object({
  preview: string().oneOf(["true", "false"]),
  incorporationDate: dateOrderSchema,
  yearEnd: dateOrderSchema,
  anniversaryDate: dateOrderSchema,
  firstYearEnd: dateOrderSchema,
  lastAnnualMeeting: dateOrderSchema,
  meetingYearEnd: dateOrderSchema,
}).required();

export type DateAnswers = Omit<InferType<typeof importQuerySchema>, "preview">;
export type DateField = keyof DateAnswers;

/** Asks for the order of a column whose dates can all be read in more than one way. */
export interface DateQuestion {
  field: DateField;
  /** As written in the file. */
  heading: string;
  example: string;
  /** What `example` means in each possible order. */
  choices: { order: DateOrder; label: string }[];
}

export type ImportedEvent = Pick<CorporationEvent, "type" | "date" | "forYearEnd">;

export interface ImportRow {
  /** The 1-based line of the CSV file, or row of the sheet. */
  line: number;
  /** Only "new" rows are saved. */
  status: "new" | "duplicate" | "invalid";
  /** The start of the name cell, which also identifies an invalid row. */
  name: string;
  /** The profile as understood. This and the next two fields are absent from an invalid row. */
  corporation?: Profile;
  /** Latest first. */
  events?: ImportedEvent[];
  archived?: boolean;
  /** Why the row is invalid. Each names its column and value, in the request's `Accept-Language`. */
  problems: string[];
  /** Remarks that do not make the row invalid. */
  warnings: string[];
}

/** The response of `POST /corporations/import`, with or without `preview`. */
export interface ImportResponse {
  /** One per row below the headings that is not blank. */
  rows: ImportRow[];
  dateQuestions: DateQuestion[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}
