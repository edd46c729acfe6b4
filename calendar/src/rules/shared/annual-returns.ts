import type { Jurisdiction, Localized, Province } from "@jalon/contract";
import {
  findRegistrationDate,
  isExtraProvincialIn,
  isIncorporatedIn,
  isRegisteredIn,
  matchAll,
  matchNone,
  repeatOnAnniversary,
  type RuleEntry,
} from "../../vocabulary/index.ts";

export const ANNUAL_RETURN_TITLE: Localized = { en: "Annual return", fr: "Rapport annuel" };

export const MONTH_AFTER_ANNIVERSARY_SUMMARY: Localized = {
  en: "The annual return is due when the month that follows the anniversary month ends.",
  fr: "Le rapport annuel est exigible à la fin du mois qui suit le mois anniversaire.",
};

/** Corporations of these provinces file no extra-provincial annual return in one another. */
export const NEW_WEST_PARTNERSHIP: Jurisdiction[] = ["AB", "BC", "MB", "SK"];

/** Recurs on each anniversary of an extra-provincial registration, and asks for that date when it is missing. */
export function repeatOnRegistration(
  province: Province,
  exemptJurisdictions: Jurisdiction[],
): Pick<RuleEntry, "appliesTo" | "schedule" | "prompt"> {
  const isLiable = matchAll(
    isExtraProvincialIn(province),
    matchNone(isIncorporatedIn(...exemptJurisdictions)),
  );
  return {
    appliesTo: matchAll(isRegisteredIn(province), isLiable),
    schedule: repeatOnAnniversary(
      (facts) => findRegistrationDate(facts, province) ?? facts.profile.incorporationDate,
    ),
    prompt: {
      when: matchAll(isLiable, matchNone(isRegisteredIn(province))),
      ask: { kind: "registration_date", jurisdiction: province },
    },
  };
}
