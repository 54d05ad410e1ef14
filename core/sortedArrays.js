function findInsertionIndex(items, item, compareItems) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(items[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Inserts `item` into `items`, which are in `compareItems` order. */
export function insertSorted(items, item, compareItems) {
  items.splice(findInsertionIndex(items, item, compareItems), 0, item);
}
