import type { CorporationCalendar, DetailedObligation, Rule } from "@jalon/contract";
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
  const [lastKnownObligation, setLastKnownObligation] = useState<DetailedObligation>();
  // The rule can be newer than the last sync.
  const [fetchedRule, setFetchedRule] = useState<Rule>();

  const cachedObligation = useMemo(() => findObligation(calendars, id), [calendars, id]);
  if (cachedObligation && cachedObligation !== lastKnownObligation) setLastKnownObligation(cachedObligation);

  const obligation = lastKnownObligation?.id === id ? lastKnownObligation : undefined;
  const cachedCalendar = obligation && calendars[obligation.corporationId];
  const calendar = useMemo(() => cachedCalendar && unpackValue(cachedCalendar.packed), [cachedCalendar]);
  const rule = obligation && (rulesByCode.get(obligation.ruleCode) ?? fetchedRule);

  const data = useMemo(() => {
    if (!obligation || !rule || !calendar) return null;
    return { obligation: recomputeStatus(obligation, today), rule, calendar };
  }, [obligation, rule, calendar, today]);

  const loadData = useCallback(async () => {
    try {
      const response = await obligationService.fetchObligation(id);
      await dispatch(loadCalendar(response.obligation.corporationId));
      setLastKnownObligation(response.obligation);
      setFetchedRule(response.rule);
    } catch (error) {
      if (hasStatus(error, 404)) {
        await dispatch(syncAccount());
        setLastKnownObligation(undefined);
      }
      throw error;
    }
  }, [dispatch, id]);

  // The API stops serving an obligation once its rule is delegated; its screen keeps it while closing.
  const isDelegated = obligation && calendar?.corporation.delegatedRules.includes(obligation.ruleCode);
  const shouldLoad = cachedObligation ? !rule || Boolean(cachedCalendar?.isStale) : !isDelegated;
  return useResource({ data, shouldLoad, loadData });
}
