/** Returns numbers in [0, 1). */
export type Random = () => number;

/** Mulberry32, seeded with the FNV-1a hash of the parts. */
export function seededRandom(...parts: (string | number)[]): Random {
  let state = 0x811c9dc5;
  for (const char of parts.join("\n")) state = Math.imul(state ^ (char.codePointAt(0) ?? 0), 0x01000193);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffled<T>(values: readonly T[], random: Random): T[] {
  const result: T[] = [];
  for (const value of values) result.splice(Math.floor(random() * (result.length + 1)), 0, value);
  return result;
}

export function pick<T>(values: readonly T[], random: Random): T | undefined {
  return values[Math.floor(random() * values.length)];
}
