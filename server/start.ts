import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { sweepExpired } from "./accounts";
import { createApp } from "./app";
import { createApple } from "./apple";
import { openDatabase } from "./database";
import { loadHasher } from "./keys";
import { logError } from "./log";
import { createMailer } from "./mail";
import type { Settings } from "./settings";

const SWEEP_EVERY_MS = 3_600_000;
const SHUTDOWN_GRACE_MS = 3000;
// Longer than proxies and clients keep an idle connection, so that none is reused just as it closes.
const KEEP_ALIVE_MS = 65_000;

export async function startServer(settings: Settings): Promise<{ port: number; stop(): Promise<void> }> {
  const apple = createApple(settings);
  const { db, close } = await openDatabase(settings);
  const services = { settings, db, apple, hash: await loadHasher(db), mailer: createMailer(settings) };

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(createApp(services).fetch));
  try {
    await once(server.listen(settings.PORT, settings.HOST), "listening");
  } catch (error) {
    await close();
    throw new Error(`Cannot listen (${(error as Error).message}). Set PORT or HOST to another value.`);
  }

  const sweep = () => sweepExpired(services).catch((error) => logError("removing expired rows", error));
  await sweep();
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(sweeper);
      setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      await once(server.close(), "close");
      await close();
    },
  };
}
