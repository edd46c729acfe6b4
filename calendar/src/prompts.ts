import type { Prompt } from "@jalon/contract";
import { deriveSeries } from "./derive.ts";
import type { Facts } from "./facts.ts";
import type { RuleDefinition } from "./vocabulary/index.ts";

function isPastDeadline(rule: RuleDefinition, facts: Facts): boolean {
  const { today } = facts;
  return (
    rule.appliesTo(facts) &&
    deriveSeries(rule, facts, { from: today, through: today, extraCount: 0 }).some(
      ({ dueDate }) => dueDate < today,
    )
  );
}

/** Returns the missing facts that prevent a date from being computed. */
export function listPrompts(rules: readonly RuleDefinition[], facts: Facts): Prompt[] {
  const prompts: Prompt[] = facts.profile.headOffice === undefined ? [{ kind: "head_office" }] : [];
  for (const rule of rules) {
    if (rule.prompt?.when(facts)) prompts.push(rule.prompt.ask);
    if (rule.promptWhenPast && isPastDeadline(rule, facts)) prompts.push(rule.promptWhenPast);
  }
  return prompts;
}
