import { randomBytes } from "node:crypto";
import { Client } from "pg";

export async function query(connectionString: string, text: string) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database, or a copy of `template`, in the cluster at TEST_DATABASE_URL. */
export async function createTestDatabase(template = "template0") {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) throw new Error("TEST_DATABASE_URL is not set; `source .ci/postgres` sets it");
  const name = `fujimichi_test_${randomBytes(6).toString("hex")}`;
  await query(cluster, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  const url = Object.assign(new URL(cluster), { pathname: name }).href;
  return { name, url, drop: () => query(cluster, `DROP DATABASE ${name} WITH (FORCE)`) };
}
