import { type DeadlineChange, formatDate, type Language } from "@jalon/contract";
import type { TFunction } from "i18next";
import { groupBy } from "../../utils/groupBy";
import { compareText } from "../../utils/text";

/** Returns one line per rule and kind of change, so that a monthly series takes one line rather than twelve. */
export function describeChanges(
  t: TFunction,
  language: Language,
  changes: DeadlineChange[],
  getRuleTitle: (ruleCode: string) => string,
): string[] {
  const sortedChanges = [...changes].sort((left, right) => compareText(left.dueDate, right.dueDate));
  const groups = groupBy(sortedChanges, ({ kind, ruleCode }) => `${kind}:${ruleCode}`);
  return [...groups.values()].flatMap(([first, ...others]) => {
    if (!first) return [];
    const line = t(`events.changes.${first.kind}`, {
      title: getRuleTitle(first.ruleCode),
      date: formatDate(first.dueDate, language),
      previousDate: first.previousDueDate && formatDate(first.previousDueDate, language),
    });
    return others.length === 0 ? line : `${line} ${t("events.changes.more", { count: others.length })}`;
  });
}
