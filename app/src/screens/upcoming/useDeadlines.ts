import { type Category, computeStatus, foldText, type Obligation, type Rule } from "@jalon/contract";
import { useEffect, useMemo } from "react";
import { useRulesByCode } from "../../hooks/useAccount";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { syncAccount } from "../../store";
import { selectCorporationNames } from "../../store/selectors";
import { compareText } from "../../utils/text";

/** An obligation with today's status and what a list that spans corporations shows beside it. */
export interface Deadline extends Obligation {
  rule: Rule;
  corporationName: string;
  sortKey: string;
}

/** Returns the `obligations` of `category` (null for all), by due date and then by corporation name. */
export function useDeadlines(obligations: Obligation[] | undefined, category: Category | null): Deadline[] {
  const dispatch = useAppDispatch();
  const today = useToday();
  const rulesByCode = useRulesByCode();
  const corporationNames = useAppSelector(selectCorporationNames);

  const deadlines = useMemo(() => {
    const joinedRows = (obligations ?? []).flatMap((obligation): Deadline[] => {
      const rule = rulesByCode.get(obligation.ruleCode);
      const corporationName = corporationNames.get(obligation.corporationId);
      if (rule === undefined || corporationName === undefined) return [];
      const sortKey = [obligation.dueDate, foldText(corporationName), rule.code].join("\n");
      return [{ ...obligation, status: computeStatus(obligation, today), rule, corporationName, sortKey }];
    });
    return joinedRows.sort((left, right) => compareText(left.sortKey, right.sortKey));
  }, [obligations, rulesByCode, corporationNames, today]);

  // A fetched row can refer to a corporation or a rule that was added after the last sync.
  const hasUnknownReference = obligations !== undefined && deadlines.length < obligations.length;
  useEffect(() => {
    if (hasUnknownReference) void dispatch(syncAccount());
  }, [dispatch, hasUnknownReference]);

  return useMemo(
    () => (category === null ? deadlines : deadlines.filter(({ rule }) => rule.category === category)),
    [deadlines, category],
  );
}
