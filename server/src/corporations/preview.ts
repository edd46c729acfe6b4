import {
  collectFacts,
  deriveUpcomingDeadlines,
  listFirstYearEndChoices,
  listPrompts,
  RULE_DEFINITIONS,
} from "@jalon/calendar";
import type { CorporationEvent, IsoDate, Profile, ProfilePreviewResponse } from "@jalon/contract";

const PREVIEW_COUNT = 3;

export function previewProfile(
  profile: Profile,
  events: CorporationEvent[],
  today: IsoDate,
): ProfilePreviewResponse {
  const facts = collectFacts(profile, events, today);
  return {
    nextDeadlines: deriveUpcomingDeadlines(RULE_DEFINITIONS, facts)
      .slice(0, PREVIEW_COUNT)
      .map(({ ruleCode, periodLabel, dueDate }) => ({ ruleCode, periodLabel, dueDate })),
    firstYearEndChoices: listFirstYearEndChoices(facts.profile),
    prompts: listPrompts(RULE_DEFINITIONS, facts),
  };
}
