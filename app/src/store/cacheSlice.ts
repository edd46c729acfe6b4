import type { Corporation, CorporationCalendar, IsoInstant, Obligation, User } from "@jalon/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getShardKey, listUpcomingRows, packCalendar, type PackedSnapshot, unpackShard } from "./cacheFormat";
import { writeAcknowledged } from "./networkSlice";
import { packValue } from "./packing";
import { sessionEnded, sessionRestored, sessionStarted } from "./sessionSlice";

export const MAX_EXTRA_CALENDAR_COUNT = 20;

export interface CacheState extends Omit<PackedSnapshot, "user" | "library" | "upcomingEnd"> {
  user: PackedSnapshot["user"] | null;
  library: PackedSnapshot["library"] | null;
  upcomingEnd: PackedSnapshot["upcomingEnd"] | null;
  /** When the server last sent or confirmed the snapshot; null before the first sync. */
  syncedAt: IsoInstant | null;
  /** Corporations whose calendar is cached without being in the snapshot, oldest first. */
  extraCalendarIds: string[];
}

const initialState: CacheState = {
  etag: null,
  syncedAt: null,
  user: null,
  library: null,
  corporations: {},
  upcoming: {},
  upcomingEnd: null,
  calendars: {},
  extraCalendarIds: [],
};

/** Replaces the rows of `corporationId` in the corporation list and in Upcoming. */
function replaceRows(
  state: CacheState,
  corporationId: string,
  rows: { corporations: Corporation[]; upcoming: Obligation[] },
): void {
  const otherCorporations = unpackShard(state.corporations, corporationId).filter(
    (corporation) => corporation.id !== corporationId,
  );
  const otherUpcoming = unpackShard(state.upcoming, corporationId).filter(
    (obligation) => obligation.corporationId !== corporationId,
  );
  const shardKey = getShardKey(corporationId);
  state.corporations[shardKey] = packValue([...otherCorporations, ...rows.corporations]);
  state.upcoming[shardKey] = packValue([...otherUpcoming, ...rows.upcoming]);
}

function removeCalendar(state: CacheState, corporationId: string): void {
  delete state.calendars[corporationId];
  state.extraCalendarIds = state.extraCalendarIds.filter((id) => id !== corporationId);
}

export const cacheSlice = createSlice({
  name: "cache",
  initialState,
  reducers: {
    snapshotReceived(state, { payload }: PayloadAction<PackedSnapshot & { syncedAt: IsoInstant }>) {
      const nextState: CacheState = { ...payload, calendars: { ...payload.calendars }, extraCalendarIds: [] };
      for (const id of state.extraCalendarIds) {
        const calendar = state.calendars[id];
        const isListed = unpackShard(payload.corporations, id).some((corporation) => corporation.id === id);
        if (calendar === undefined || !isListed || id in payload.calendars) continue;
        nextState.calendars[id] = { ...calendar, isStale: true };
        nextState.extraCalendarIds.push(id);
      }
      return nextState;
    },
    snapshotConfirmed(state, { payload: syncedAt }: PayloadAction<IsoInstant>) {
      state.syncedAt = syncedAt;
    },
    userReceived(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    calendarReceived(state, { payload: calendar }: PayloadAction<CorporationCalendar>) {
      const { corporation } = calendar;
      if (!(corporation.id in state.calendars)) state.extraCalendarIds.push(corporation.id);
      for (const id of state.extraCalendarIds.slice(0, -MAX_EXTRA_CALENDAR_COUNT)) removeCalendar(state, id);
      state.calendars[corporation.id] = packCalendar(calendar);
      const upcoming = state.upcomingEnd === null ? [] : listUpcomingRows(calendar, state.upcomingEnd);
      replaceRows(state, corporation.id, { corporations: [corporation], upcoming });
    },
    calendarInvalidated(state, { payload: corporationId }: PayloadAction<string>) {
      const calendar = state.calendars[corporationId];
      if (calendar) calendar.isStale = true;
    },
    corporationRemoved(state, { payload: corporationId }: PayloadAction<string>) {
      removeCalendar(state, corporationId);
      replaceRows(state, corporationId, { corporations: [], upcoming: [] });
    },
  },
  extraReducers(builder) {
    builder
      .addCase(writeAcknowledged, (state) => {
        state.etag = null;
      })
      .addCase(sessionRestored, (state, { payload: token }) => (token === null ? initialState : state))
      .addCase(sessionStarted, (_state, { payload }) => ({ ...initialState, user: payload.user }))
      .addCase(sessionEnded, () => initialState);
  },
});

export const {
  snapshotReceived,
  snapshotConfirmed,
  userReceived,
  calendarReceived,
  calendarInvalidated,
  corporationRemoved,
} = cacheSlice.actions;
