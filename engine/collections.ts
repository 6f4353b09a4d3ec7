export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export const present = <T>(value: T | undefined | null | false): value is T =>
  value !== undefined && value !== null && value !== false;

/** Highest score first; ties keep their order. Each value is scored once. */
export function ranked<T>(values: readonly T[], score: (value: T) => number): T[] {
  return values
    .map((value) => ({ value, score: score(value) }))
    .sort((a, b) => b.score - a.score)
    .map(({ value }) => value);
}

export function recordOf<Key extends string, T>(keys: readonly Key[], value: (key: Key) => T): Record<Key, T> {
  return Object.fromEntries(keys.map((key) => [key, value(key)])) as Record<Key, T>;
}

export function uniqueBy<T>(values: readonly T[], key: (value: T) => string): T[] {
  const seen = new Set<string>();
  return values.filter((value) => seen.size < seen.add(key(value)).size);
}

/** Remembers the result for each object for as long as the object lives. */
export function memoised<Key extends object, T>(compute: (key: Key) => T): (key: Key) => T {
  const results = new WeakMap<Key, T>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as T;
  };
}
