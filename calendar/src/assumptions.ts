import type { AssumedField, Assumption } from "@jalon/contract";
import type { Facts } from "./facts.ts";
import {
  findYearEndBefore,
  findYearEndOnOrAfter,
  listFirstYearEndChoices,
  type Period,
} from "./fiscal-calendar.ts";

function isBoundedByLeapDay({ fiscalCalendar }: Facts, { end }: Period): boolean {
  const yearEnds = [findYearEndBefore(fiscalCalendar, end), findYearEndOnOrAfter(fiscalCalendar, end)];
  return yearEnds.some((yearEnd) => yearEnd?.endsWith("-02-29"));
}

/** Returns the default that `field` took, or undefined where it has no bearing on `period`. */
function getAssumedValue(field: AssumedField, facts: Facts, period: Period): Assumption["value"] | undefined {
  const { profile, fiscalCalendar } = facts;
  switch (field) {
    case "headOffice":
      return profile.headOffice === profile.jurisdiction ? undefined : (profile.headOffice ?? null);
    case "establishments":
      return profile.establishments.find((province) => province !== profile.headOffice);
    case "extras":
      return profile.extras[0];
    case "firstYearEnd": {
      const { firstYearEnd } = fiscalCalendar.original;
      return period.end <= firstYearEnd && listFirstYearEndChoices(profile).length > 1
        ? firstYearEnd
        : undefined;
    }
    case "leapYearEndsOn29": {
      const canEndInFebruary = profile.fiscalYearEndMonth === 2 || fiscalCalendar.changes.length > 0;
      return canEndInFebruary && isBoundedByLeapDay(facts, period) ? true : undefined;
    }
    default:
      return profile[field];
  }
}

export function listAssumptions(fields: readonly AssumedField[], facts: Facts, period: Period): Assumption[] {
  const assumptions: Assumption[] = [];
  for (const field of fields) {
    const value = facts.answers[field] === undefined ? getAssumedValue(field, facts, period) : undefined;
    if (value !== undefined) assumptions.push({ field, value });
  }
  return assumptions;
}
