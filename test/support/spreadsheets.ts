import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeXlsxFile from "write-excel-file/node";

export const HEADINGS = "Name,Jurisdiction,Incorporated,Year end";

/** Posts `content` to the import route. Resolves to `{status, body}`. */
export function uploadFile(account, content, { query = {}, type = "text/csv", language = "en" } = {}) {
  const path = `/corporations/import?${new URLSearchParams(query)}`;
  return account.request("POST", path, content, { "content-type": type, "accept-language": language });
}

export async function listCorporations(account) {
  return (await account.callApi("GET", "/corporations")).corporations;
}

/** Returns a workbook with one sheet per entry of `rowsBySheetName`. A `Date` becomes a date cell. */
export function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "dd/mm/yyyy",
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Returns `workbook` with the XML of its first sheet replaced by `editXml(xml)`. */
export function editFirstSheet(workbook, editXml) {
  const path = "xl/worksheets/sheet1.xml";
  const entries = unzipSync(workbook);
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(editXml(strFromU8(entries[path]))) }));
}

/** Returns a CSV list of `count` clients named "Client 001 Inc." and so on. Four in five have a payroll. */
export function buildClientList(count) {
  const jurisdictions = ["Ont.", "B.C.", "Fed", "Alberta", "Sask.", "NS"];
  const yearEnds = ["Dec 31", "March", "30 sept."];
  const lines = Array.from({ length: count }, (_value, index) =>
    [
      `Client ${String(index + 1).padStart(3, "0")} Inc.`,
      jurisdictions[index % jurisdictions.length],
      `${2010 + (index % 12)}-06-${10 + (index % 18)}`,
      yearEnds[index % yearEnds.length],
      index % 5 === 4 ? "No" : "Yes",
    ].join(),
  );
  return [`${HEADINGS},Payroll`, ...lines].join("\n");
}
