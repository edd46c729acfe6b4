import type { DetailedObligation, Rule } from "@jalon/contract";

export interface ObligationWithRule extends DetailedObligation {
  rule: Rule;
}

/** Joins each obligation to its rule. Returns null if `rulesByCode` lacks one, so that no deadline is dropped silently. */
export function attachRules(
  obligations: DetailedObligation[],
  rulesByCode: ReadonlyMap<string, Rule>,
): ObligationWithRule[] | null {
  const joined: ObligationWithRule[] = [];
  for (const obligation of obligations) {
    const rule = rulesByCode.get(obligation.ruleCode);
    if (!rule) return null;
    joined.push({ ...obligation, rule });
  }
  return joined;
}
