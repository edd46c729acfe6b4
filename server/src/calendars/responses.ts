import {
  collectFacts,
  listExclusionCodes,
  listRecentYearEnds,
  type TrackedObligation,
} from "@jalon/calendar";
import {
  computeStatus,
  type Corporation,
  type CorporationCalendar,
  type DetailedObligation,
  type IsoDate,
  type Obligation,
  type Status,
} from "@jalon/contract";
import type { CorporationRow } from "../db/tables.ts";
import type { StoredCalendar } from "./queries.ts";

const YEAR_END_COUNT = 12;

/** The columns that `toObligation` reads. */
export const OBLIGATION_COLUMNS = [
  "id",
  "ruleCode",
  "ruleVersion",
  "periodLabel",
  "anchorDate",
  "openDate",
  "statutoryDate",
  "dueDate",
  "isDone",
  "isUnconfirmed",
  "filedDate",
  "notRequired",
] as const;

type ObligationColumns = Pick<TrackedObligation, (typeof OBLIGATION_COLUMNS)[number]>;

export function isAwaitingConfirmation(row: TrackedObligation): boolean {
  return row.isUnconfirmed && !row.isDone && row.suspendedOn === null;
}

function getStatus(row: ObligationColumns, today: IsoDate): Status {
  if (row.isDone) return "done";
  return row.isUnconfirmed ? "unconfirmed" : computeStatus(row, today);
}

export function toObligation(row: ObligationColumns, corporationId: string, today: IsoDate): Obligation {
  return {
    id: row.id,
    corporationId,
    ruleCode: row.ruleCode,
    ruleVersion: row.ruleVersion,
    periodLabel: row.periodLabel,
    anchorDate: row.anchorDate,
    openKind: row.openDate === null ? "measured" : "stated",
    openDate: row.openDate,
    statutoryDate: row.statutoryDate,
    dueDate: row.dueDate,
    status: getStatus(row, today),
    filedDate: row.filedDate,
    notRequired: row.notRequired,
  };
}

export function toDetailedObligation(
  row: TrackedObligation,
  corporationId: string,
  today: IsoDate,
): DetailedObligation {
  const { note, earlierDate, orphanState, explanation } = row;
  return Object.assign(toObligation(row, corporationId, today), {
    note,
    earlierDate,
    orphanState,
    explanation,
  });
}

export function toCorporation(row: CorporationRow, today: IsoDate): Corporation {
  const { nextObligation } = row;
  return {
    id: row.id,
    userId: row.userId,
    feedToken: row.feedToken,
    archived: row.archived,
    delegatedRules: row.delegatedRules,
    prompts: row.prompts,
    nextObligation: nextObligation && { ...nextObligation, status: computeStatus(nextObligation, today) },
    unconfirmedCount: row.unconfirmedCount,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    ...row.profile,
  };
}

export function toCorporationCalendar(calendar: StoredCalendar, today: IsoDate): CorporationCalendar {
  const facts = collectFacts(calendar.profile, calendar.events, today);
  const visibleRows = calendar.obligations
    .filter((row) => row.suspendedOn === null)
    .map((row) => toDetailedObligation(row, calendar.id, today));
  return {
    corporation: toCorporation(calendar, today),
    obligations: visibleRows.filter((row) => row.status !== "unconfirmed"),
    unconfirmed: visibleRows.filter((row) => row.status === "unconfirmed"),
    events: calendar.events.toSorted((first, second) => second.date.localeCompare(first.date)),
    yearEnds: listRecentYearEnds(facts, YEAR_END_COUNT),
    exclusionCodes: listExclusionCodes(facts),
  };
}
