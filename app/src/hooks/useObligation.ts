import type { CorporationCalendar, DetailedObligation, ObligationResponse, Rule } from "@jalon/contract";
import { useCallback, useMemo, useState } from "react";
import { hasStatus } from "../services/apiError";
import { obligationService } from "../services/obligationService";
import { type CachedCalendar, getIdSuffix } from "../store/cacheFormat";
import { unpackValue } from "../store/packing";
import { loadCalendar, syncAccount } from "../store/syncThunks";
import { recomputeStatus } from "../utils/recomputeStatus";
import { useRulesByCode } from "./useAccount";
import { type Resource, useResource } from "./useResource";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useToday";

export interface ObligationDetail {
  obligation: DetailedObligation;
  rule: Rule;
  /** The calendar of the obligation's corporation. */
  calendar: CorporationCalendar;
}

function findObligation(
  calendars: Record<string, CachedCalendar>,
  id: string,
): DetailedObligation | undefined {
  return Object.values(calendars)
    .filter(({ idSuffixes }) => idSuffixes.includes(getIdSuffix(id)))
    .map(({ packed }) => unpackValue(packed))
    .flatMap(({ obligations, unconfirmed }) => [...obligations, ...unconfirmed])
    .find((obligation) => obligation.id === id);
}

/** Returns an obligation with today's status: from the cache, and fetched if missing or stale. */
export function useObligation(id: string): Resource<ObligationDetail> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const rulesByCode = useRulesByCode();
  const calendars = useAppSelector((state) => state.cache.calendars);
  // A calendar omits some obligations that a link can still open, such as those of a delegated rule.
  const [response, setResponse] = useState<ObligationResponse | null>(null);

  const cachedObligation = useMemo(() => findObligation(calendars, id), [calendars, id]);
  const obligation = cachedObligation ?? (response?.obligation.id === id ? response.obligation : undefined);
  const cachedCalendar = obligation && calendars[obligation.corporationId];
  const cachedRule = obligation && rulesByCode.get(obligation.ruleCode);
  const rule = cachedRule ?? response?.rule;

  const data = useMemo(() => {
    if (!obligation || !rule || !cachedCalendar) return null;
    return {
      obligation: recomputeStatus(obligation, today),
      rule,
      calendar: unpackValue(cachedCalendar.packed),
    };
  }, [obligation, rule, cachedCalendar, today]);

  const loadData = useCallback(async () => {
    try {
      const latest = await obligationService.fetchObligation(id);
      await dispatch(loadCalendar(latest.obligation.corporationId));
      setResponse(latest);
    } catch (error) {
      if (hasStatus(error, 404)) {
        setResponse(null);
        await dispatch(syncAccount());
      }
      throw error;
    }
  }, [dispatch, id]);

  const shouldLoad = !cachedObligation || !cachedRule || !cachedCalendar || cachedCalendar.isStale;
  return useResource({ data, shouldLoad, loadData });
}
