import { compile } from "html-to-text";
import { normalizeParagraphs } from "./passage.ts";

const SKIPPED_SELECTORS = ["nav", "img", "hr", "del", "template", "noscript"];

/** By default, headings are upper-cased, quotations prefixed and table cells run together. */
const BLOCK_SELECTORS = ["h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "td", "th", "dt", "dd", "summary"];

const convertHtml = compile({
  wordwrap: false,
  // By default the input is cut at 16 million characters, and later provisions would be reported as removed.
  limits: { maxInputLength: Infinity },
  selectors: [
    { selector: "a", format: "inline" },
    { selector: "ul", options: { itemPrefix: "• " } },
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: "skip" })),
    ...BLOCK_SELECTORS.map((selector) => ({ selector, format: "block" })),
  ],
});

/** Returns the text of a page, one line per block. Throws if it has none, as when a script renders it. */
export function extractPageText(html: string): string {
  const text = normalizeParagraphs(convertHtml(html));
  if (text === "") throw new Error("The page has no text");
  return text;
}
