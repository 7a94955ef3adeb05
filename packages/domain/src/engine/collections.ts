/** Returns the value at `key`, first storing the result of `createValue` if there is none. */
export function getOrCreate<TKey, TValue>(
  map: Map<TKey, TValue>,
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
