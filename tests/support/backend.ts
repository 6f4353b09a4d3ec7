import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApi } from "@/lib/api";
import { runServer } from "./backend-process";
import { startSmtp } from "./smtp";

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** A real backend on a free loopback port, with its own embedded database unless `settings` say otherwise. */
export async function startBackend(settings: Record<string, string | undefined> = {}) {
  const smtp = await startSmtp();
  const dataDir = mkdtempSync(join(tmpdir(), "fujimichi-"));
  const environment = { DATA_DIR: dataDir, SMTP_URL: smtp.url, MAIL_FROM: "hello@fujimichi.test", ...settings };
  let server = await runServer(environment);

  async function stop() {
    await server.kill("SIGKILL");
    await smtp.stop();
    rmSync(dataDir, { recursive: true, force: true });
  }

  const url = await server.url().catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    url,
    api: createApi(url),
    dataDir,
    inbox: smtp.inbox,
    /** The mail has arrived by the time `/auth/email/start` answers. */
    lastCode(email: string): string {
      const mails = smtp.inbox.filter(({ to }) => to === email.trim().toLowerCase());
      const code = mails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code has been mailed to ${email}`);
      return code;
    },
    output: () => server.output(),
    moveClock: (milliseconds: number) => server.moveClock(milliseconds),
    /** Ends the process and keeps its data, for `restart`. */
    kill: (signal: NodeJS.Signals) => server.kill(signal),
    async restart() {
      server = await runServer({ ...environment, PORT: new URL(url).port });
      await server.url();
    },
    stop,
  };
}
