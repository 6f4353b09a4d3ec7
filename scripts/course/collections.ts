export const unique = <T>(values: Iterable<T>): T[] => [...new Set(values)];

export function append<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function chunk<T>(values: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, n) => values.slice(n * size, (n + 1) * size));
}

/** Applies each preference in turn, skipping any that no candidate meets. */
export function narrow<T>(candidates: T[], ...preferences: ((candidate: T) => boolean | undefined)[]): T[] {
  return preferences.reduce((left, prefers) => {
    if (left.length < 2) return left;
    const preferred = left.filter(prefers);
    return preferred.length > 0 ? preferred : left;
  }, candidates);
}

/** All the values that share the lowest score. */
export function lowest<T>(values: T[], score: (value: T) => number): T[] {
  const best = Math.min(...values.map(score));
  return values.filter((value) => score(value) === best);
}

export function lazy<T>(make: () => T): () => T {
  let made: { value: T } | undefined;
  return () => {
    made ??= { value: make() };
    return made.value;
  };
}
