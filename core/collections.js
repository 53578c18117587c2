export function indexBy(items, keyOf) {
  const index = new Map();
  for (const item of items) {
    index.set(keyOf(item), item);
  }
  return index;
}

export const indexById = records => indexBy(records, record => record.id);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Code-point order, which unlike `localeCompare` is the same on every device. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);
