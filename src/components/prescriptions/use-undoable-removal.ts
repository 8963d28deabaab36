import { insertItem, removeItem } from '@loupe/domain/prescriptions/editing';
import { useState } from 'react';

/** Removes entries of `items`, and restores them at their former indexes, latest first. */
export function useUndoableRemoval<Item>(items: Item[], onChange: (items: Item[]) => void) {
  const [removals, setRemovals] = useState<{ item: Item; index: number }[]>([]);
  const lastRemoval = removals.at(-1);

  function removeWithUndo(item: Item, index: number) {
    onChange(removeItem(items, index));
    setRemovals([...removals, { item, index }]);
  }

  function undoRemoval() {
    if (lastRemoval) onChange(insertItem(items, lastRemoval.index, lastRemoval.item));
    setRemovals(removals.slice(0, -1));
  }

  return { removedItem: lastRemoval?.item, removeWithUndo, undoRemoval };
}
