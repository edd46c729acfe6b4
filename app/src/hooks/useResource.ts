import { useCallback, useEffect, useState } from "react";
import { hasStatus } from "../services/apiError";
import { syncAccount } from "../store";
import { useIsOnline } from "./useAccount";
import { useAppDispatch, useAppSelector } from "./useStore";

/** "offline" means that the data is not cached and the API is unreachable. */
export type UnavailableStatus = "loading" | "offline" | "not_found" | "error";

export type Resource<Data> = ({ status: "ready"; data: Data } | { status: UnavailableStatus; data: null }) & {
  /** For pull to refresh and retry buttons. Never rejects. */
  refresh: () => Promise<void>;
};

interface ResourceOptions<Data> {
  /** What is available now, even if stale. */
  data: Data | null;
  shouldLoad: boolean;
  /** A new value starts a new load while `shouldLoad` is true. */
  reloadKey?: unknown;
  /** Fetches and stores the data. Must be memoized: a new function starts a new load. */
  loadData: () => Promise<void>;
}

/** Derives a screen's state from cached `data`. Nothing is ready before the first sync, which holds the rules. */
export function useResource<Data>({
  data,
  shouldLoad,
  reloadKey,
  loadData,
}: ResourceOptions<Data>): Resource<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasSynced = useAppSelector((state) => state.cache.syncedAt !== null);
  const hasSyncFailed = useAppSelector((state) => state.network.hasSyncFailed);
  const [error, setError] = useState<unknown>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const runLoad = useCallback(() => loadData().then(() => setError(null), setError), [loadData]);

  useEffect(() => {
    if (shouldLoad && isOnline) void runLoad();
  }, [shouldLoad, reloadKey, isOnline, runLoad]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    if (!hasSynced) await dispatch(syncAccount());
    await runLoad();
    setIsRefreshing(false);
  }, [dispatch, hasSynced, runLoad]);

  function getUnavailableStatus(): UnavailableStatus {
    if (isRefreshing) return "loading";
    if (hasStatus(error, 404)) return "not_found";
    if (!isOnline) return "offline";
    return error !== null || (!hasSynced && hasSyncFailed) ? "error" : "loading";
  }

  return data !== null && hasSynced
    ? { status: "ready", data, refresh }
    : { status: getUnavailableStatus(), data: null, refresh };
}
