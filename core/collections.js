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
  let group, groupKey;
  for (const item of items) {
    const key = keyOf(item);
    // Results come session by session, so most items join the group of the one before.
    if (!group || key !== groupKey) {
      groupKey = key;
      group = groups.get(key) ?? groups.set(key, []).get(key);
    }
    group.push(item);
  }
  return groups;
}

/** Code-point order, which unlike `localeCompare` is the same on every device. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);
