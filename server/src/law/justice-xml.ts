import type { Citation } from "@jalon/calendar";
import { isIsoDate, type IsoDate, type Language } from "@jalon/contract";
import { parseXml, type XmlElement } from "@rgrove/parse-xml";
import { isSameText } from "./passage.ts";
import { findChild, listContent, quoteProvision } from "./provision-text.ts";

interface Consolidation {
  root: XmlElement;
  currentTo: IsoDate | null;
}

type Provision = { status: "found"; text: string } | { status: "repealed" } | { status: "absent" };

/** Selects one subdivision of `parent`. */
type Selector = (parent: XmlElement) => XmlElement | undefined;

/** Parses an act or a regulation from Justice Laws. Throws on any other document. */
export function parseConsolidation(xml: string): Consolidation {
  const { root } = parseXml(xml);
  if (!root || !["Statute", "Regulation"].includes(root.name))
    throw new Error(`The root element must be Statute or Regulation, found ${root?.name}`);
  if (!findChild(root, "Body") && !findChild(root, "Repealed"))
    throw new Error(`The ${root.name} element has no Body`);
  const currentTo = root.attributes["lims:current-date"] ?? "";
  return { root, currentTo: isIsoDate(currentTo) ? currentTo : null };
}

/** Returns the label without brackets, since English has "(b)" where French has "b)". */
function getLabel(element: XmlElement): string {
  return findChild(element, "Label")?.text.replace(/[()*]/g, "").trim() ?? "";
}

/** Provisions repealed together share one label: "127 to 129", "(3) and (4)". */
function isInLabelRange(label: string, rangeLabel: string): boolean {
  const [first = "", conjunction, last] = rangeLabel.split(/\s+/);
  if (last === undefined) return false;
  if (conjunction === "and" || conjunction === "et") return label === first || label === last;
  if (/^\d/.test(first)) return Number(first) <= Number(label) && Number(label) <= Number(last);
  return first <= label && label <= last;
}

function selectByLabel(label: string): Selector {
  return (parent) => {
    const children = listContent(parent);
    return (
      children.find((child) => getLabel(child) === label) ??
      children.find((child) => isInLabelRange(label, getLabel(child)))
    );
  };
}

function selectByTerm(term: string, language: Language): Selector {
  const termElementName = language === "en" ? "DefinedTermEn" : "DefinedTermFr";
  return (parent) =>
    listContent(parent).find((child) => {
      const text = child.name === "Definition" ? findChild(child, "Text") : undefined;
      const definedTerm = text && findChild(text, termElementName);
      return definedTerm !== undefined && isSameText(definedTerm.text, term);
    });
}

function listSelectors(
  { section, definition }: Pick<Citation, "section" | "definition">,
  language: Language,
): Selector[] {
  const selectors = (section?.match(/[^()]+/g) ?? []).map(selectByLabel);
  if (!definition) return selectors;
  return [
    ...selectors,
    selectByTerm(definition.term[language], language),
    selectByLabel(definition.paragraph),
  ];
}

function isRepealed(element: XmlElement): boolean {
  if (element.name === "Text") return findChild(element, "Repealed") !== undefined;
  const children = listContent(element);
  return children.length > 0 && children.every(isRepealed);
}

/** Descends from `Body` alone: schedules and amendments not yet in force reuse its section numbers. */
export function findProvision(
  { root }: Consolidation,
  pinpoint: Pick<Citation, "section" | "definition">,
  language: Language,
): Provision {
  const body = findChild(root, "Body");
  if (!body || findChild(root, "Repealed")) return { status: "repealed" };
  const path: XmlElement[] = [];
  for (const selectChild of listSelectors(pinpoint, language)) {
    const element = selectChild(path.at(-1) ?? body);
    if (!element) return { status: "absent" };
    if (isRepealed(element)) return { status: "repealed" };
    path.push(element);
  }
  const text = quoteProvision(path);
  return text === "" ? { status: "absent" } : { status: "found", text };
}
