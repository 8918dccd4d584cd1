/** In whole seconds. */
export interface TimeBudget {
  /** The least total that counts as filled. */
  minSec: number;
  targetSec: number;
  maxSec: number;
}

/** A selection as a linked list, from its last item to its first. */
interface Selection<Item> {
  item: Item;
  rest: Selection<Item> | null;
}

/** A total from this fraction of `targetSec` up to `targetSec` ends the search. */
const SUFFICIENT_FRACTION = 0.95;

/**
 * Solves a subset sum, because taking each item that fits can leave a gap that no other fills. It
 * uses the shortest prefix of `candidates` that suffices, and keeps their order.
 */
export function selectFittingItems<Item extends { durationSec: number }>(
  candidates: Item[],
  budget: TimeBudget,
): Item[] {
  const { minSec, targetSec, maxSec } = budget;
  const selectionsByTotal = new Map<number, Selection<Item> | null>([[0, null]]);
  /** The longest total within `targetSec`. */
  let bestSec = 0;

  for (const item of candidates) {
    if (bestSec >= targetSec * SUFFICIENT_FRACTION) break;
    for (const restSec of [...selectionsByTotal.keys()]) {
      const totalSec = restSec + item.durationSec;
      if (totalSec > maxSec || selectionsByTotal.has(totalSec)) continue;
      selectionsByTotal.set(totalSec, { item, rest: selectionsByTotal.get(restSec) ?? null });
      if (totalSec <= targetSec) bestSec = Math.max(bestSec, totalSec);
    }
  }

  const chosenSec =
    bestSec >= minSec ? bestSec : findClosestTotal([...selectionsByTotal.keys()], minSec);
  return listItems(selectionsByTotal.get(chosenSec) ?? null);
}

/** Returns the shortest of `totals` that reaches `minSec`, or the longest if none does. */
function findClosestTotal(totals: number[], minSec: number): number {
  const sufficientTotals = totals.filter((totalSec) => totalSec >= minSec);
  return sufficientTotals.length > 0 ? Math.min(...sufficientTotals) : Math.max(...totals);
}

function listItems<Item>(selection: Selection<Item> | null): Item[] {
  return selection ? [...listItems(selection.rest), selection.item] : [];
}
