export const courseShards: Record<string, () => Promise<{ default: unknown }>>;
