import type { Exclusion, Localized, Rule, Source } from "@jalon/contract";
import type { Facts } from "./facts.ts";
import { EXCLUSION_DEFINITIONS } from "./rules/exclusions.ts";
import { RULE_DEFINITIONS } from "./rules/index.ts";
import type { Citation, RuleDefinition } from "./vocabulary/index.ts";

function formatPinpoint({ section, definition, instrument }: Citation): Localized | null {
  if (section === null) return null;
  // French statutes label a paragraph "b)" where English ones have "(b)".
  const frenchSection = instrument.officialLanguages.includes("fr")
    ? section.replace(/\(([a-z]\))/, "$1")
    : section;
  if (!definition) return { en: `s. ${section}`, fr: `art. ${frenchSection}` };
  const { term, paragraph } = definition;
  return {
    en: `s. ${section} “${term.en}” (${paragraph})`,
    fr: `art. ${frenchSection} « ${term.fr} » ${paragraph})`,
  };
}

function describeCitation(citation: Citation): Source {
  const { id, instrument, grade, summary } = citation;
  return {
    id,
    kind: instrument.kind,
    instrument: instrument.title,
    reference: instrument.reference,
    pinpoint: formatPinpoint(citation),
    grade,
    url: instrument.url,
    officialLanguages: instrument.officialLanguages,
    summary,
    wording: {},
  };
}

function describeRule(definition: RuleDefinition): Rule {
  const { code, version, jurisdiction, category, kind, title, dateGrade, checkedOn } = definition;
  return {
    code,
    version,
    jurisdiction,
    category,
    kind,
    frequency: definition.schedule.frequency,
    title,
    anchorLabels: definition.due.map((limit) => limit.anchor.label),
    authority: definition.filedWith,
    consequence: definition.ifMissed,
    note: definition.note ?? null,
    dateGrade,
    checkedOn,
    sources: definition.sources.map(describeCitation),
    earlierDateSourceId: definition.earlierDate?.source.id ?? null,
  };
}

/** Where several definitions share a code, the last one describes it. */
const RULES_BY_CODE = new Map(
  RULE_DEFINITIONS.map((definition) => [definition.code, describeRule(definition)]),
);

/** The library as users read it, without official wording. */
export const RULES: readonly Rule[] = [...RULES_BY_CODE.values()];

export function isRuleCode(code: string): boolean {
  return RULES_BY_CODE.has(code);
}

export function getRule(code: string): Rule {
  const rule = RULES_BY_CODE.get(code);
  if (!rule) throw new Error(`No rule has the code "${code}"`);
  return rule;
}

export const EXCLUSIONS: readonly Exclusion[] = EXCLUSION_DEFINITIONS.map(({ code, description }) => ({
  code,
  description,
}));

export function listExclusionCodes(facts: Facts): string[] {
  return EXCLUSION_DEFINITIONS.filter((exclusion) => exclusion.appliesTo(facts)).map(
    (exclusion) => exclusion.code,
  );
}
