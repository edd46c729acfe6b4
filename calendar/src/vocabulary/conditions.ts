import {
  type Extra,
  hasEstablishment,
  type IsoDate,
  type Jurisdiction,
  type Province,
  type ResolvedProfile,
  type TaxAccount,
} from "@jalon/contract";
import type { Facts } from "../facts.ts";

export type Condition = (facts: Facts) => boolean;

export const EVERY_CORPORATION: Condition = () => true;

export function matchAll(...conditions: Condition[]): Condition {
  return (facts) => conditions.every((isMet) => isMet(facts));
}

export function matchAny(...conditions: Condition[]): Condition {
  return (facts) => conditions.some((isMet) => isMet(facts));
}

export function matchNone(...conditions: Condition[]): Condition {
  return (facts) => !conditions.some((isMet) => isMet(facts));
}

export function isIncorporatedIn(...jurisdictions: Jurisdiction[]): Condition {
  return ({ profile }) => jurisdictions.includes(profile.jurisdiction);
}

export function hasEstablishmentIn(province: Province): Condition {
  return ({ profile }) => hasEstablishment(profile, province);
}

export function findRegistrationDate({ profile }: Facts, province: Province): IsoDate | undefined {
  return profile.registrations.find((registration) => registration.jurisdiction === province)?.date;
}

export function isRegisteredIn(province: Province): Condition {
  return (facts) => findRegistrationDate(facts, province) !== undefined;
}

/** Matches a corporation from elsewhere that is registered or established in `province`. */
export function isExtraProvincialIn(province: Province): Condition {
  return (facts) =>
    facts.profile.jurisdiction !== province &&
    (hasEstablishment(facts.profile, province) || findRegistrationDate(facts, province) !== undefined);
}

export function hasTaxAccount(account: TaxAccount): Condition {
  return ({ profile }) => profile.taxAccounts.includes(account);
}

export function hasExtra(extra: Extra): Condition {
  return ({ profile }) => profile.extras.includes(extra);
}

/** Matches the answer, or the default of an unanswered field. */
export function hasAnswer<Field extends keyof ResolvedProfile>(
  field: Field,
  value: ResolvedProfile[Field],
): Condition {
  return ({ profile }) => profile[field] === value;
}

export const hasNoMeeting: Condition = ({ meetings }) => meetings.length === 0;
