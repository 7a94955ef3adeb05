/** Returns the value at `key` of a `Map` or `WeakMap`, first storing the result of `createValue` if there is none. */
export function getOrCreate<TKey, TValue>(
  map: { get(key: TKey): TValue | undefined; set(key: TKey, value: TValue): unknown },
  key: TKey,
  createValue: () => NoInfer<TValue>,
): TValue {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** Removes `value` from the set at `key`, and the set itself once it is empty. */
export function deleteFromGroup<TKey, TValue>(
  groups: Map<TKey, Set<TValue>>,
  key: TKey,
  value: TValue,
): void {
  const group = groups.get(key);
  group?.delete(value);
  if (group?.size === 0) groups.delete(key);
}

/** Returns a copy of `values` without `value` if they include it, and otherwise with it appended. */
export function toggleValue<TValue>(values: readonly TValue[], value: TValue): TValue[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function subtractItems(items: readonly string[], removedItems: readonly string[]): string[] {
  const removedSet = new Set(removedItems);
  return items.filter((item) => !removedSet.has(item));
}
