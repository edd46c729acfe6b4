import { useCallback, useState } from "react";
import type { Deadline } from "./useDeadlines";

export interface Selection {
  /** The selected rows that the current filters show. A batch never acts on a hidden row. */
  selectedIds: string[];
  /** Whether `deadlines` has a selectable row and all of those are selected. */
  areSelected: (deadlines: readonly Deadline[]) => boolean;
  /** Selects the selectable rows of `deadlines`, or deselects them if all were selected. */
  toggleRows: (deadlines: readonly Deadline[]) => void;
  clearSelection: () => void;
}

/** A meeting is completed by recording its date, which a batch cannot supply. */
export function isSelectable({ rule }: Deadline): boolean {
  return rule.kind !== "meeting";
}

function listSelectableIds(deadlines: readonly Deadline[]): string[] {
  return deadlines.filter(isSelectable).map(({ id }) => id);
}

export function useSelection(visibleDeadlines: Deadline[]): Selection {
  const [idSet, setIdSet] = useState<ReadonlySet<string>>(new Set());

  const toggleRows = useCallback((deadlines: readonly Deadline[]) => {
    const ids = listSelectableIds(deadlines);
    setIdSet((previousSet) => {
      const nextSet = new Set(previousSet);
      if (ids.every((id) => previousSet.has(id))) ids.forEach((id) => nextSet.delete(id));
      else ids.forEach((id) => nextSet.add(id));
      return nextSet;
    });
  }, []);

  return {
    selectedIds: listSelectableIds(visibleDeadlines).filter((id) => idSet.has(id)),
    areSelected(deadlines) {
      const ids = listSelectableIds(deadlines);
      return ids.length > 0 && ids.every((id) => idSet.has(id));
    },
    toggleRows,
    clearSelection: () => setIdSet(new Set()),
  };
}
