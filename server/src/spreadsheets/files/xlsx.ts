import { strToU8, Unzip, UnzipInflate, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { createFileError, FileError } from "./file-errors.ts";
import { hasContent, MAX_CELL_LENGTH, MAX_UNPACKED_MEGABYTES, type Sheet } from "./sheet.ts";

const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 2 ** 20;
const MAX_ENTRY_COUNT = 2_000;

/** Deflate expands at most 1,032 times, so one chunk overshoots `MAX_UNPACKED_BYTES` by about 4 MB at most. */
const ARCHIVE_CHUNK_BYTES = 4_096;

/** The reader allocates every cell from A1 to a sheet's last row and column, empty or not. */
const MAX_CELL_COUNT = 2_000_000;

/** A row's array takes about the memory of this many cells, however few it holds. */
const MIN_CELLS_PER_ROW = 20;

/** The `r` attribute of a row ("12") or a cell ("C12"). The groups are undefined for any other value. */
const REFERENCE_ATTRIBUTE = /(?<![ \t\r\n]xmlns:)\br\s*=\s*["'](?:([A-Z]{0,3})(\d{1,7})["'])?/g;

/** Returns the XML entries by path. Counts the bytes really inflated, since headers can understate them. */
function unpackXmlEntries(archive: Uint8Array): Map<string, string> {
  const entries = new Map<string, string>();
  let entryCount = 0;
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entryCount += 1;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal && /\.(xml|rels)$/.test(entry.name))
        entries.set(entry.name, Buffer.concat(chunks).toString());
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += ARCHIVE_CHUNK_BYTES) {
    const end = start + ARCHIVE_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (byteCount > MAX_UNPACKED_BYTES) throw createFileError("workbook_too_large");
    if (entryCount > MAX_ENTRY_COUNT) throw createFileError("invalid_workbook");
  }
  return entries;
}

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - "A".charCodeAt(0) + 1, 0);
}

/** Returns the number of cells that the reader would allocate for `xml`, which is 0 unless it is a worksheet. */
function countAllocatedCells(xml: string): number {
  if (!/[<:]sheetData\b/.test(xml)) return 0;
  let rowCount = xml.split(/<(?:\w+:)?row\b/, MAX_CELL_COUNT).length - 1;
  let columnCount = MIN_CELLS_PER_ROW;
  for (const [, letters, digits] of xml.matchAll(REFERENCE_ATTRIBUTE)) {
    if (letters === undefined) throw createFileError("invalid_workbook");
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  }
  return rowCount * columnCount;
}

/** The reader returns an error cell such as #REF! as blank, which would pass for an unanswered question. */
function convertErrorCellsToText(xml: string): string {
  return xml.replaceAll(' t="e"', ' t="str"');
}

/** Returns an archive of the entries that passed the limits, so that the reader unpacks nothing unchecked. */
function repackWithinLimits(archive: Uint8Array): Buffer {
  const entries = [...unpackXmlEntries(archive)];
  const cellCount = entries.reduce((total, [, xml]) => total + countAllocatedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT) throw createFileError("range_too_large");
  const files = Object.fromEntries(
    entries.map(([path, xml]) => [path, strToU8(convertErrorCellsToText(xml))]),
  );
  return Buffer.from(zipSync(files, { level: 0 }));
}

function formatCellValue(value: unknown): string {
  // The reader gives a date cell in UTC, and an invalid date for a large number that is formatted as a date.
  if (value instanceof Date && !Number.isNaN(value.getTime())) return value.toISOString().replace(/T.*/, "");
  const text = String(value ?? "");
  // Any number of cells can share one huge string, so scanning it for each would be quadratic.
  return text.length > MAX_CELL_LENGTH ? text : text.trim();
}

export async function readXlsx(archive: Uint8Array): Promise<Sheet[]> {
  try {
    const worksheets = await readXlsxFile(repackWithinLimits(archive), { trim: false });
    // A chart sheet has no `data`.
    return worksheets.map(({ sheet: name, data = [] }) => ({
      name,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(formatCellValue) }))
        .filter(hasContent),
    }));
  } catch (error) {
    throw error instanceof FileError ? error : createFileError("invalid_workbook");
  }
}
