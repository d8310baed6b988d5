/** Returns items without item if it is present, and otherwise with item appended. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  const [item] = movedItems.splice(fromIndex, 1);
  movedItems.splice(toIndex, 0, item);
  return movedItems;
}
