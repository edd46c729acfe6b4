import { useEffect } from "react";
import { syncService } from "../services/syncService";
import { syncAccount } from "../store";
import { useIsOnline } from "./useAccount";
import { useForegroundEffect } from "./useForegroundEffect";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useToday";

const HEALTH_POLL_INTERVAL_MS = 3_000;

/** Syncs at sign-in, on a new day, in the foreground and on reconnection, and polls the API while offline. */
export function useAutoSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  const today = useToday();

  useForegroundEffect(() => void dispatch(syncAccount()));

  useEffect(() => {
    if (isOnline) void dispatch(syncAccount());
  }, [dispatch, token, isOnline, today]);

  useEffect(() => {
    if (isOnline || token === null) return;
    // The HTTP client records the outcome of every request in `network.isOnline`.
    const pollHealth = (): void => void syncService.checkHealth().catch(() => undefined);
    const timer = setInterval(pollHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOnline]);
}
