const CRLF = "\r\n";
const CONTINUATION = `${CRLF} `;

const encoder = new TextEncoder();
/** RFC 5545 section 3.1 allows 75 octets per line, and a continuation line starts with a space. */
const lineBuffer = new Uint8Array(74);

/** Escapes an iCalendar TEXT value (RFC 5545 section 3.3.11), which cannot contain control characters. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n")
    .replace(/\p{Cc}/gu, " ");
}

/** Folds `line` at the octet limit without splitting a character. */
export function foldLine(line: string): string {
  const { read: fittingLength } = encoder.encodeInto(line, lineBuffer);
  if (fittingLength === line.length) return line;
  return concatenateFolded(line.slice(0, fittingLength), foldLine(line.slice(fittingLength)));
}

/** Joins two folded parts of one content line, so that a part shared by many events is folded once. */
export function concatenateFolded(start: string, end: string): string {
  return start + CONTINUATION + end;
}

export function joinLines(lines: string[]): string {
  return lines.join(CRLF);
}
