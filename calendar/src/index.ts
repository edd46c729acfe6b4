export { memoize } from "./dates.ts";
export type { Deadline } from "./deadline.ts";
export { deriveUpcomingDeadlines } from "./derive.ts";
export { collectFacts, listRecentYearEnds } from "./facts.ts";
export { listFirstYearEndChoices } from "./fiscal-calendar.ts";
export {
  type CitedSource,
  EXCLUSIONS,
  getRule,
  isRuleCode,
  listCitedSources,
  listExclusionCodes,
  RULES,
} from "./library.ts";
export { listPrompts } from "./prompts.ts";
export { listChanges } from "./reconcile/changes.ts";
export { reconcileCalendar, type ReconcileOptions } from "./reconcile/reconcile.ts";
export { isPending, reopenObligation, type TrackedObligation } from "./reconcile/tracked-obligation.ts";
export { RULE_DEFINITIONS } from "./rules/index.ts";
export type { Citation, Locator, RuleDefinition } from "./vocabulary/index.ts";
