import { type Language, type Localized, MAX_IMPORT_ROWS } from "@jalon/contract";
import { CsvError, parse } from "csv-parse/sync";
import { type Options, stringify } from "csv-stringify/sync";
import { iterateChunks } from "../../chunks.ts";
import { countKnownHeadings, HEADING_SEARCH_ROW_COUNT } from "../rows/headings.ts";
import { createFileError, createQuoteError } from "./file-errors.ts";
import { escapeApostrophe } from "./formulas.ts";
import { hasContent, type Sheet, type SheetRow } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 32_768;
const LINE_BREAK = /\r\n|\n|\r/;

/** Bounds the cost of blank records, which do not count as rows. */
const MAX_LINE_COUNT = 10_000;

/** Excel splits a CSV file on the system's list separator, which is a semicolon in French. */
const EXPORT_DELIMITERS: Localized = { en: ",", fr: ";" };

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createFileError("not_utf8");
  }
}

/** Picks the delimiter that yields the most known headings: counting characters is misled by titles and lists. */
function findDelimiter(text: string): string | undefined {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split(/[\r\n]+/, HEADING_SEARCH_ROW_COUNT);
  const headingCounts = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownHeadings(line.split(delimiter)))),
  );
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))];
}

export function readCsv(bytes: Uint8Array): Sheet {
  const text = decodeText(bytes);
  // UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
  if (text.slice(0, 2).includes("\0")) throw createFileError("not_utf8");
  const rows: SheetRow[] = [];
  let line = 1;

  function collectRecord(record: string[]): null {
    if (line > MAX_LINE_COUNT)
      throw createFileError(rows.length > MAX_IMPORT_ROWS ? "too_many_rows" : "range_too_large");
    const row = { line, cells: record.map((cell) => cell.trim()) };
    if (hasContent(row)) rows.push(row);
    // The parser's own counter gives a record's last line, and counts a quoted CRLF twice.
    line += record.join().split(LINE_BREAK).length;
    return null;
  }

  try {
    parse(text, {
      delimiter: findDelimiter(text),
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      trim: true,
      on_record: collectRecord,
    });
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError(line) : error;
  }
  return { name: "", rows };
}

/** Returns a file with one record per item, which Excel opens correctly on a system set to `language`. */
export async function writeCsv<Item>(
  headings: string[],
  items: readonly Item[],
  formatRecord: (item: Item) => string[],
  language: Language,
): Promise<string> {
  const options: Options = {
    delimiter: EXPORT_DELIMITERS[language],
    record_delimiter: "windows",
    escape_formulas: true,
    quoted_match: /[,;\t\r\n]/,
    cast: { string: escapeApostrophe },
  };
  let text = stringify([headings], { ...options, bom: true });
  for await (const chunk of iterateChunks(items)) text += stringify(chunk.map(formatRecord), options);
  return text;
}
