import { type DeadlineChange, formatDate, groupBy, type IsoDate, type Language } from "@jalon/contract";
import type { TFunction } from "i18next";
import { compareText } from "../../utils/text";

/** Returns one line per rule and kind of change, which names the next deadline and counts the others. */
export function describeChanges(
  t: TFunction,
  language: Language,
  changes: DeadlineChange[],
  today: IsoDate,
  getRuleTitle: (ruleCode: string) => string,
): string[] {
  const sortedChanges = [...changes].sort((left, right) => compareText(left.dueDate, right.dueDate));
  const groups = groupBy(sortedChanges, ({ kind, ruleCode }) => `${kind}:${ruleCode}`);
  return [...groups.values()].flatMap((group) => {
    const change = group.find(({ dueDate }) => dueDate >= today) ?? group.at(-1);
    if (!change) return [];
    const line = t(`events.changes.${change.kind}`, {
      title: getRuleTitle(change.ruleCode),
      date: formatDate(change.dueDate, language),
      previousDate: change.previousDueDate && formatDate(change.previousDueDate, language),
    });
    return group.length === 1 ? line : `${line} ${t("events.changes.more", { count: group.length - 1 })}`;
  });
}
