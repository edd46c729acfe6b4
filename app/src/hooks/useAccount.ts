import type { Exclusion, Rule, User } from "@jalon/contract";
import { selectExclusions, selectRulesByCode } from "../store/selectors";
import { useAppSelector } from "./useStore";

/** Null when signed out, and until the first sync if only the token was restored. */
export function useUser(): User | null {
  return useAppSelector((state) => state.cache.user);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.network.isOnline);
}

export function useRulesByCode(): ReadonlyMap<string, Rule> {
  return useAppSelector(selectRulesByCode);
}

export function useExclusions(): Exclusion[] {
  return useAppSelector(selectExclusions);
}
