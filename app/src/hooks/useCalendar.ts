import type { CorporationCalendar } from "@jalon/contract";
import { useCallback, useMemo, useState } from "react";
import { type Packed, unpackValue } from "../store/packing";
import { selectCorporationNames } from "../store/selectors";
import { loadCalendar } from "../store/syncThunks";
import { recomputeStatus } from "../utils/recomputeStatus";
import { type Resource, useResource } from "./useResource";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useToday";

/** Retains a calendar that a sync evicts from the cache, so that an open form is not unmounted while it reloads. */
function usePackedCalendar(corporationId: string): Packed<CorporationCalendar> | undefined {
  const packed = useAppSelector((state) => state.cache.calendars[corporationId]?.packed);
  const isEvicted = useAppSelector(
    (state) => packed === undefined && selectCorporationNames(state).has(corporationId),
  );
  const [retained, setRetained] = useState({ corporationId, packed });

  if (packed !== undefined && packed !== retained.packed) setRetained({ corporationId, packed });
  return isEvicted && retained.corporationId === corporationId ? retained.packed : packed;
}

/** Returns a corporation's calendar with today's statuses: from the cache, and fetched if missing or stale. */
export function useCalendar(corporationId: string): Resource<CorporationCalendar> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const packed = usePackedCalendar(corporationId);
  const shouldLoad = useAppSelector((state) => state.cache.calendars[corporationId]?.isStale ?? true);

  const data = useMemo(() => {
    if (packed === undefined) return null;
    const calendar = unpackValue(packed);
    return { ...calendar, obligations: calendar.obligations.map((row) => recomputeStatus(row, today)) };
  }, [packed, today]);

  const loadData = useCallback(() => dispatch(loadCalendar(corporationId)), [dispatch, corporationId]);
  return useResource({ data, shouldLoad, loadData });
}
