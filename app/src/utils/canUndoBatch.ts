import type { BatchAction } from "@jalon/contract";

/** The "undo" action only reopens closed rows. */
const CLOSING_ACTIONS: BatchAction[] = ["done", "filed", "not_required"];

export function canUndoBatch(action: BatchAction, updatedIds: string[]): boolean {
  return CLOSING_ACTIONS.includes(action) && updatedIds.length > 0;
}
