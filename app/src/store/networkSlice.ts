import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface NetworkState {
  /** Whether the latest request reached the API. */
  isOnline: boolean;
  /** Whether the latest sync reached the API and failed. */
  hasSyncFailed: boolean;
  /** Acknowledged writes. A read during which this changes may hold data older than the write. */
  writeCount: number;
}

const initialState: NetworkState = { isOnline: true, hasSyncFailed: false, writeCount: 0 };

export const networkSlice = createSlice({
  name: "network",
  initialState,
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    syncSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSyncFailed = payload.hasFailed;
    },
    writeAcknowledged(state) {
      state.writeCount += 1;
    },
  },
});

export const { connectionChanged, syncSettled, writeAcknowledged } = networkSlice.actions;
