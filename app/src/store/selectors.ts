import type { Exclusion, Rule } from "@jalon/contract";
import { createSelector } from "@reduxjs/toolkit";
import type { Library, Shards } from "./cacheFormat";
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
export const selectUpcoming = createSelector([(state: RootState) => state.cache.upcoming], (shards) =>
  unpackShards(shards),
);

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.token !== null;
}
