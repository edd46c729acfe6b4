import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { PlatformServices } from "../services/platformServices";
import type { RootState } from "./rootReducer";

export interface ThunkContext {
  services: PlatformServices;
  /** The sync in progress, which concurrent callers in the same session share. */
  activeSync: { token: string; completion: Promise<void> } | null;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

/** Dispatching one returns its promise, which rejects with an `ApiError` when a request fails. */
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkContext, UnknownAction>;
