import {
  type Corporation,
  type CorporationCalendar,
  type Exclusion,
  groupBy,
  type IsoDate,
  type Obligation,
  type Rule,
  shiftDate,
  UPCOMING_DAY_COUNTS,
  type User,
} from "@jalon/contract";
import type { Snapshot } from "../services/syncService";
import { type Packed, packValue, unpackValue } from "./packing";

/** Increment when `CacheState` or a contract type in it changes incompatibly; see `rootReducer.ts`. */
export const CACHE_VERSION = 1;

export const [SYNCED_UPCOMING_DAY_COUNT] = UPCOMING_DAY_COUNTS;
const ID_SUFFIX_LENGTH = 6;
const MAX_BLOCKING_MS = 30;

/** A list split by `getShardKey`, so that a write to one corporation repacks a sixteenth of it. */
export type Shards<Row> = Record<string, Packed<Row[]>>;

export interface Library {
  rules: Rule[];
  exclusions: Exclusion[];
}

export interface CachedCalendar {
  packed: Packed<CorporationCalendar>;
  /** The suffix of each obligation id, to locate an obligation without unpacking every calendar. */
  idSuffixes: string;
  /** The server may hold a newer version. */
  isStale: boolean;
}

export interface PackedSnapshot {
  etag: string | null;
  user: User;
  library: Packed<Library>;
  corporations: Shards<Corporation>;
  upcoming: Shards<Obligation>;
  /** The last due date that `upcoming` covers. */
  upcomingEnd: IsoDate;
  /** By corporation id. */
  calendars: Record<string, CachedCalendar>;
}

export function getShardKey(corporationId: string): string {
  return corporationId.slice(-1);
}

export function getIdSuffix(obligationId: string): string {
  return obligationId.slice(-ID_SUFFIX_LENGTH);
}

export function unpackShard<Row>(shards: Shards<Row>, corporationId: string): Row[] {
  const shard = shards[getShardKey(corporationId)];
  return shard === undefined ? [] : unpackValue(shard);
}

export function packCalendar(calendar: CorporationCalendar): CachedCalendar {
  const suffixes = [...calendar.obligations, ...calendar.unconfirmed].map(({ id }) => getIdSuffix(id));
  return { packed: packValue(calendar), idSuffixes: suffixes.join(""), isStale: false };
}

/** Returns the rows of `calendar` that `GET /upcoming` lists for a window that ends on `lastDate`. */
export function listUpcomingRows(calendar: CorporationCalendar, lastDate: IsoDate): Obligation[] {
  if (calendar.corporation.archived) return [];
  return calendar.obligations
    .filter(({ status, dueDate }) => status !== "done" && dueDate <= lastDate)
    .map(({ note, earlierDate, orphanState, explanation, ...row }) => row);
}

/** Maps the values of `entries`, yielding to the event loop so that a large sync does not block input. */
async function mapEntries<Input, Output>(
  entries: Iterable<readonly [string, Input]>,
  mapValue: (value: Input) => Output,
): Promise<Record<string, Output>> {
  const result: Record<string, Output> = {};
  let lastYieldTime = performance.now();
  for (const [key, value] of entries) {
    result[key] = mapValue(value);
    if (performance.now() - lastYieldTime > MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTime = performance.now();
    }
  }
  return result;
}

function packShards<Row>(rows: Row[], getCorporationId: (row: Row) => string): Promise<Shards<Row>> {
  // Deflate finds a repeated corporation id only within its 32 KB window.
  const rowsByCorporation = [...groupBy(rows, getCorporationId).values()].flat();
  const shards = groupBy(rowsByCorporation, (row) => getShardKey(getCorporationId(row)));
  return mapEntries(shards, packValue);
}

export async function packSnapshot(snapshot: Snapshot): Promise<PackedSnapshot> {
  const { etag, user, rules, exclusions } = snapshot;
  const calendarsById = new Map(snapshot.calendars.map((calendar) => [calendar.corporation.id, calendar]));
  return {
    etag,
    user,
    library: packValue({ rules, exclusions }),
    corporations: await packShards(snapshot.corporations, ({ id }) => id),
    upcoming: await packShards(snapshot.upcoming, ({ corporationId }) => corporationId),
    upcomingEnd: shiftDate(snapshot.today, SYNCED_UPCOMING_DAY_COUNT),
    calendars: await mapEntries(calendarsById, packCalendar),
  };
}
