import { shiftDate, type UpcomingDayCount } from "@jalon/contract";
import { useCallback } from "react";
import { obligationService } from "../services/obligationService";
import { SYNCED_UPCOMING_DAY_COUNT } from "../store/cacheFormat";
import { selectUpcomingWindow, type UpcomingWindow } from "../store/selectors";
import { useAccountQuery } from "./useAccountQuery";
import { useCorporations } from "./useCorporations";
import type { Resource } from "./useResource";
import { useAppSelector } from "./useStore";
import { useToday } from "./useToday";

/** Returns the pending obligations that are overdue or due within `dayCount` days. */
export function useUpcoming(dayCount: UpcomingDayCount): Resource<UpcomingWindow> {
  const lastDate = shiftDate(useToday(), dayCount);
  const corporations = useCorporations();
  const canSync = useAppSelector(({ network }) => network.isOnline && !network.hasSyncFailed);

  const syncedEnd = useAppSelector((state) => state.cache.upcomingEnd) ?? lastDate;

  // Extending the synced window unpacks every calendar, so it is done only when no sync can extend it.
  const isAwaitingSync = canSync && syncedEnd < lastDate;
  const cachedWindow = useAppSelector((state) =>
    selectUpcomingWindow(state, isAwaitingSync ? syncedEnd : lastDate),
  );
  const data = isAwaitingSync ? { ...cachedWindow, incompleteAfter: syncedEnd } : cachedWindow;

  const fetchWindow = useCallback(
    async (): Promise<UpcomingWindow> => ({
      obligations: await obligationService.fetchUpcoming(dayCount),
      incompleteAfter: null,
    }),
    [dayCount],
  );
  const shouldFetch = canSync && dayCount > SYNCED_UPCOMING_DAY_COUNT;
  const fetchedWindow = useAccountQuery(shouldFetch ? fetchWindow : null);

  if (shouldFetch) return fetchedWindow;
  return corporations.status === "ready" ? { ...corporations, data } : corporations;
}
