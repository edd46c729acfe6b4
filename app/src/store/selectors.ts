import type { Exclusion, IsoDate, Obligation, Rule } from "@jalon/contract";
import { createSelector } from "@reduxjs/toolkit";
import { type Library, listUpcomingRows, type Shards } from "./cacheFormat";
import { unpackValue } from "./packing";
import type { RootState } from "./rootReducer";

const EMPTY_LIBRARY: Library = { rules: [], exclusions: [] };

function unpackShards<Row>(shards: Shards<Row>): Row[] {
  return Object.values(shards).flatMap((shard) => unpackValue(shard));
}

const selectLibrary = createSelector([(state: RootState) => state.cache.library], (library) =>
  library === null ? EMPTY_LIBRARY : unpackValue(library),
);

export const selectRulesByCode = createSelector(
  [selectLibrary],
  ({ rules }): ReadonlyMap<string, Rule> => new Map(rules.map((rule) => [rule.code, rule])),
);

export function selectExclusions(state: RootState): Exclusion[] {
  return selectLibrary(state).exclusions;
}

/** Unordered. */
export const selectCorporations = createSelector([(state: RootState) => state.cache.corporations], (shards) =>
  unpackShards(shards),
);

/** Unordered pending obligations that are due by `cache.upcomingEnd`. */
const selectSyncedUpcoming = createSelector([(state: RootState) => state.cache.upcoming], (shards) =>
  unpackShards(shards),
);

export const selectCorporationNames = createSelector(
  [selectCorporations],
  (corporations): ReadonlyMap<string, string> =>
    new Map(corporations.map(({ id, legalName }) => [id, legalName])),
);

export interface UpcomingWindow {
  /** Unordered, overdue rows included. */
  obligations: Obligation[];
  /** Set when rows due after this date may be missing, because some calendars are stale or not cached. */
  incompleteAfter: IsoDate | null;
}

/** Returns the cached rows due by `lastDate`. Those beyond the synced window come from the cached calendars. */
export const selectUpcomingWindow = createSelector(
  [
    selectSyncedUpcoming,
    selectCorporations,
    (state: RootState) => state.cache.calendars,
    (state: RootState) => state.cache.upcomingEnd,
    (_state: RootState, lastDate: IsoDate) => lastDate,
  ],
  (syncedRows, corporations, calendars, upcomingEnd, lastDate): UpcomingWindow => {
    if (upcomingEnd === null || lastDate <= upcomingEnd) {
      return { obligations: syncedRows.filter(({ dueDate }) => dueDate <= lastDate), incompleteAfter: null };
    }
    const laterRows = Object.values(calendars)
      .flatMap(({ packed }) => listUpcomingRows(unpackValue(packed), lastDate))
      .filter(({ dueDate }) => dueDate > upcomingEnd);
    const isComplete = corporations.every(({ id, archived }) => archived || calendars[id]?.isStale === false);
    return { obligations: [...syncedRows, ...laterRows], incompleteAfter: isComplete ? null : upcomingEnd };
  },
);

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.token !== null;
}
