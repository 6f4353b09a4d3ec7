import { startBackend } from "../support/backend";
import { createTestDatabase } from "../support/backend-postgres";

/** Without TEST_DATABASE_URL these tests are skipped with a warning, except in CI, where they fail. */
export function describePostgres(name, tests) {
  if (process.env.TEST_DATABASE_URL || process.env.CI) return describe(name, tests);
  process.stderr.write(`\nSKIPPED "${name}": TEST_DATABASE_URL is not set. \`source .ci/postgres\` sets it.\n`);
  return describe.skip(name, tests);
}

export async function startPostgresBackend(settings = {}) {
  const database = await createTestDatabase();
  const backend = await startBackend({ DATABASE_URL: database.url, ...settings });
  return { ...backend, database, stop: () => backend.stop().then(database.drop) };
}

/** Declares the tests once for each database. They receive the function that starts a backend on it. */
export function onEachDatabase(name, tests) {
  describe(`${name} on PGlite`, () => tests(startBackend));
  describePostgres(`${name} on PostgreSQL`, () => tests(startPostgresBackend));
}
