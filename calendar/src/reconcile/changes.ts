import type { DeadlineChange } from "@jalon/contract";
import type { TrackedObligation } from "./tracked-obligation.ts";

function getChangeKind(
  before: TrackedObligation | undefined,
  after: TrackedObligation,
): DeadlineChange["kind"] | undefined {
  if (!before) return after.isDone ? undefined : "added";
  if (before.isDone !== after.isDone) return after.isDone ? "completed" : "reopened";
  return before.dueDate === after.dueDate ? undefined : "moved";
}

function describeChange(
  kind: DeadlineChange["kind"],
  row: TrackedObligation,
  before?: TrackedObligation,
): DeadlineChange {
  const previousDueDate = kind === "moved" && before ? before.dueDate : null;
  return { kind, obligationId: row.id, ruleCode: row.ruleCode, dueDate: row.dueDate, previousDueDate };
}

/** Lists the differences between two versions of a calendar that a user would notice. */
export function listChanges(
  before: readonly TrackedObligation[],
  after: readonly TrackedObligation[],
): DeadlineChange[] {
  const removedRows = new Map(before.map((row) => [row.id, row]));
  const changes: DeadlineChange[] = [];
  for (const row of after) {
    const previous = removedRows.get(row.id);
    removedRows.delete(row.id);
    const kind = getChangeKind(previous, row);
    if (kind) changes.push(describeChange(kind, row, previous));
  }
  return [...changes, ...[...removedRows.values()].map((row) => describeChange("removed", row))];
}
