import { useState } from 'react';

/** One selected id among `items`. After `selectNextAdded`, an item that appears becomes selected. */
export function useSelection(items) {
  const [{ id, knownIds }, setSelection] = useState({ id: null, knownIds: null });
  const addedItem = knownIds && items.find((item) => !knownIds.includes(item.id));
  const selectedId = addedItem?.id ?? id;
  return {
    selectedId,
    selectId: (nextId) => setSelection({ id: nextId, knownIds: null }),
    selectNextAdded: () => setSelection({ id: selectedId, knownIds: items.map((item) => item.id) }),
  };
}
