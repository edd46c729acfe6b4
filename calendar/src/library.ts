import type { Exclusion, Jurisdiction, Rule, Source } from "@jalon/contract";
import type { Facts } from "./facts.ts";
import { EXCLUSION_DEFINITIONS } from "./rules/exclusions.ts";
import { RULE_DEFINITIONS } from "./rules/index.ts";
import { describeCitation } from "./sources.ts";
import type { Citation, RuleDefinition } from "./vocabulary/index.ts";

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

/** A citation with the rules that rest on it. */
export interface CitedSource {
  citation: Citation;
  source: Source;
  /** That of the first rule to cite it. */
  jurisdiction: Jurisdiction;
  ruleCodes: string[];
}

/** Returns each citation of the library once. */
export function listCitedSources(): CitedSource[] {
  const sourcesById = new Map<string, CitedSource>();
  for (const { code, jurisdiction, sources } of RULE_DEFINITIONS) {
    for (const citation of sources) {
      const cited = sourcesById.get(citation.id) ?? {
        citation,
        source: describeCitation(citation),
        jurisdiction,
        ruleCodes: [code],
      };
      if (!cited.ruleCodes.includes(code)) cited.ruleCodes.push(code);
      sourcesById.set(citation.id, cited);
    }
  }
  return [...sourcesById.values()];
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
