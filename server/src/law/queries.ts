import { getRule, RULES } from "@jalon/calendar";
import type { Rule, Source } from "@jalon/contract";
import { sql } from "kysely";
import type { Database } from "../db/database.ts";

type WordingBySourceId = Map<string, Source["wording"]>;

/** A subquery whose value changes whenever an import adds, alters or removes wording. */
export const WORDING_VERSION = sql<string | null>`(
  select md5(string_agg(uuid_send(wording.revision), '' order by wording.revision)) from wording
)`;

async function readWording(db: Database, rules: readonly Rule[]): Promise<WordingBySourceId> {
  const sourceIds = rules.flatMap((rule) => rule.sources.map(({ id }) => id));
  const rows = await db
    .selectFrom("wording")
    .select(["sourceId", "language", "text", "copyUrl", "copyDate", "currentTo"])
    .where("sourceId", "=", sql<string>`any(${sourceIds})`)
    .execute();
  const wordingBySourceId: WordingBySourceId = new Map();
  for (const { sourceId, language, ...wording } of rows)
    wordingBySourceId.set(sourceId, { ...wordingBySourceId.get(sourceId), [language]: wording });
  return wordingBySourceId;
}

function attachWording(rule: Rule, wordingBySourceId: WordingBySourceId): Rule {
  const sources = rule.sources.map((source) => ({
    ...source,
    wording: wordingBySourceId.get(source.id) ?? {},
  }));
  return { ...rule, sources };
}

export async function readRuleWithWording(db: Database, code: string): Promise<Rule> {
  const rule = getRule(code);
  return attachWording(rule, await readWording(db, [rule]));
}

export async function listRulesWithWording(db: Database): Promise<Rule[]> {
  const wordingBySourceId = await readWording(db, RULES);
  return RULES.map((rule) => attachWording(rule, wordingBySourceId));
}
