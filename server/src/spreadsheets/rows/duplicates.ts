import { foldText, type Profile } from "@jalon/contract";
import type { MATCH_MESSAGES } from "../messages.ts";

interface IndexEntry {
  profile: Profile;
  /** Undefined for a corporation that is already in the account. */
  line: number | undefined;
  name: string;
  /** The business number, NEQ and corporation number; blank where not given. */
  numbers: string[];
}

export interface Match {
  kind: keyof typeof MATCH_MESSAGES;
  other: Pick<IndexEntry, "profile" | "line">;
}

function createEntry(profile: Profile, line?: number): IndexEntry {
  const { legalName, businessNumber = "", neq = "", corpNumber = "" } = profile;
  // A registry's prefix is optional, and a spreadsheet drops leading zeros.
  const corpDigits = corpNumber.replace(/\D/g, "").replace(/^0+/, "");
  const name = foldText(legalName).replace(/[\s.,\p{Cf}]/gu, "");
  return { profile, line, name, numbers: [businessNumber, neq, corpDigits] };
}

function getNameKey({ profile, name }: IndexEntry): string {
  return `${profile.jurisdiction} ${name}`;
}

function hasDifferentNumber(first: IndexEntry, second: IndexEntry): boolean {
  return first.numbers.some(
    (number, index) => number && second.numbers[index] && number !== second.numbers[index],
  );
}

function hasSameIncorporationDate(first: IndexEntry, second: IndexEntry): boolean {
  return first.profile.incorporationDate === second.profile.incorporationDate;
}

/** Finds corporations by business number, else by name and jurisdiction. */
export class CorporationIndex {
  private readonly entriesByBusinessNumber = new Map<string, IndexEntry[]>();
  private readonly entriesByName = new Map<string, IndexEntry[]>();

  addProfile(profile: Profile, line?: number): void {
    const entry = createEntry(profile, line);
    appendEntry(this.entriesByName, getNameKey(entry), entry);
    if (profile.businessNumber) appendEntry(this.entriesByBusinessNumber, profile.businessNumber, entry);
  }

  /** A duplicate needs a second fact to agree, so that one mistyped cell cannot merge two clients. */
  findMatch(profile: Profile): Match | undefined {
    const entry = createEntry(profile);
    return this.matchByBusinessNumber(entry) ?? this.matchByName(entry);
  }

  private matchByBusinessNumber(entry: IndexEntry): Match | undefined {
    const candidates = this.entriesByBusinessNumber.get(entry.profile.businessNumber ?? "") ?? [];
    const duplicate = candidates.find((other) => other.name === entry.name);
    if (duplicate) return { kind: "duplicate", other: duplicate };
    return candidates[0] && { kind: "numberConflict", other: candidates[0] };
  }

  private matchByName(entry: IndexEntry): Match | undefined {
    const candidates = this.entriesByName.get(getNameKey(entry)) ?? [];
    const compatibleCandidates = candidates.filter((other) => !hasDifferentNumber(entry, other));
    const duplicate = compatibleCandidates.find((other) => hasSameIncorporationDate(entry, other));
    if (duplicate) return { kind: "duplicate", other: duplicate };
    if (compatibleCandidates[0]) return { kind: "nameConflict", other: compatibleCandidates[0] };
    return candidates[0] && { kind: "distinct", other: candidates[0] };
  }
}

function appendEntry(entriesByKey: Map<string, IndexEntry[]>, key: string, entry: IndexEntry): void {
  entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
}
