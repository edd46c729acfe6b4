import type { CorporationCalendar } from "@jalon/contract";
import { useCallback, useMemo } from "react";
import { unpackValue } from "../store/packing";
import { loadCalendar } from "../store/syncThunks";
import { recomputeStatus } from "../utils/recomputeStatus";
import { type Resource, useResource } from "./useResource";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useToday";

/** Returns a corporation's calendar with today's statuses: from the cache, and fetched if missing or stale. */
export function useCalendar(corporationId: string): Resource<CorporationCalendar> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const packed = useAppSelector((state) => state.cache.calendars[corporationId]?.packed);
  const shouldLoad = useAppSelector((state) => state.cache.calendars[corporationId]?.isStale ?? true);

  const data = useMemo(() => {
    if (packed === undefined) return null;
    const calendar = unpackValue(packed);
    return { ...calendar, obligations: calendar.obligations.map((row) => recomputeStatus(row, today)) };
  }, [packed, today]);

  const loadData = useCallback(() => dispatch(loadCalendar(corporationId)), [dispatch, corporationId]);
  return useResource({ data, shouldLoad, loadData });
}
