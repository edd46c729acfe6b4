import { useCallback, useEffect } from "react";
import { Platform } from "react-native";
import { syncService } from "../services/syncService";
import { syncAccount } from "../store";
import { useIsOnline } from "./useAccount";
import { useForegroundEffect } from "./useForegroundEffect";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useToday";

const HEALTH_POLL_INTERVAL_MS = 3_000;
const SYNC_RETRY_INTERVAL_MS = 30_000;

/** Syncs at sign-in, on a new day, in the foreground and on reconnection, and polls the API while offline. */
export function useAutoSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  const hasSyncFailed = useAppSelector((state) => state.network.hasSyncFailed);
  const today = useToday();
  const startSync = useCallback(() => void dispatch(syncAccount()), [dispatch]);

  useForegroundEffect(startSync);

  useEffect(() => {
    if (isOnline) startSync();
  }, [startSync, token, isOnline, today]);

  useEffect(() => {
    if (!hasSyncFailed) return;
    const timer = setInterval(startSync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startSync, hasSyncFailed]);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    // The event is only a hint, since a server on the same machine stays reachable. The request decides.
    window.addEventListener("offline", startSync);
    return () => window.removeEventListener("offline", startSync);
  }, [startSync]);

  useEffect(() => {
    if (isOnline || token === null) return;
    // The HTTP client records the outcome of every request in `network.isOnline`.
    const pollHealth = (): void => void syncService.checkHealth().catch(() => undefined);
    const timer = setInterval(pollHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOnline]);
}
