import { minBy } from 'es-toolkit/array';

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
  const { targetSec, maxSec } = budget;
  const selectionsByTotal = new Map<number, Selection<Item> | null>([[0, null]]);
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

  const overrunSec = minBy(
    [...selectionsByTotal.keys()].filter((totalSec) => totalSec >= budget.minSec),
    (totalSec) => totalSec,
  );
  const chosenSec =
    bestSec >= budget.minSec ? bestSec : (overrunSec ?? Math.max(...selectionsByTotal.keys()));
  return listItems(selectionsByTotal.get(chosenSec) ?? null);
}

function listItems<Item>(selection: Selection<Item> | null): Item[] {
  return selection ? [...listItems(selection.rest), selection.item] : [];
}
