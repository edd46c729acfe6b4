import { XmlElement } from "@rgrove/parse-xml";
import { normalizeParagraphs } from "./passage.ts";

const OMISSION = "[…]";

const ANNOTATION_NAMES = ["Label", "MarginalNote", "HistoricalNote", "Footnote"];
const LINE_NAMES = ["Text", "FormulaText", "FormulaConnector", "FormulaTerm", "entry"];

/** The citation above a quotation already gives the number of these. */
const UNLABELLED_NAMES = ["Section", "Subsection"];

function listChildren(parent: XmlElement): XmlElement[] {
  return parent.children.filter((child) => child instanceof XmlElement);
}

export function findChild(parent: XmlElement, name: string): XmlElement | undefined {
  return listChildren(parent).find((child) => child.name === name);
}

/** Returns the children of `parent` that hold text in force. */
export function listContent(parent: XmlElement): XmlElement[] {
  return listChildren(parent).filter(
    (child) => !ANNOTATION_NAMES.includes(child.name) && child.attributes["in-force"] !== "no",
  );
}

/** A sentence opens in `Text` and can resume after its paragraphs, as in `ContinuedSectionSubsection`. */
function isSentencePart({ name }: XmlElement): boolean {
  return name === "Text" || name.startsWith("Continued");
}

/** Renders all of `element`, or with `descendants` only the words that lead to and from the last of them. */
function renderLines(element: XmlElement, descendants: XmlElement[]): string[] {
  if (LINE_NAMES.includes(element.name)) return [element.text.replaceAll("\n", " ")];
  const [citedChild, ...deeperDescendants] = descendants;
  const lines = listContent(element).flatMap((child) => {
    if (child === citedChild) return renderLines(child, deeperDescendants);
    return !citedChild || isSentencePart(child) ? renderLines(child, []) : [OMISSION];
  });
  const label = findChild(element, "Label");
  if (!label || UNLABELLED_NAMES.includes(element.name)) return lines;
  const [firstLine = "", ...otherLines] = lines;
  return [`${label.text} ${firstLine}`, ...otherLines];
}

/** Quotes the last element of `path`, which starts at its section. Provisions skipped within it are marked. */
export function quoteProvision([section, ...descendants]: XmlElement[]): string {
  const lines = section ? renderLines(section, descendants) : [];
  const isText = (line: string | undefined): boolean => line !== OMISSION;
  const quotedLines = lines
    .slice(lines.findIndex(isText), lines.findLastIndex(isText) + 1)
    .filter((line, index, trimmedLines) => isText(line) || isText(trimmedLines[index - 1]));
  return normalizeParagraphs(quotedLines.join("\n"));
}
