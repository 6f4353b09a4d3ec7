import type { Api, Result } from "@/lib/api";
import type { SyncPage, SyncRecord } from "@/schema/wire";

export function unwrap<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`The call failed: ${result.error}`);
  return result.value;
}

export async function signIn(api: Api, mailbox: { lastCode(email: string): string }, email: string) {
  unwrap(await api.startEmail(email, "en"));
  return unwrap(await api.verifyEmail(email, mailbox.lastCode(email)));
}

export async function push(api: Api, token: string, records: SyncRecord[], cursor: string | null = null) {
  const reply = unwrap(await api.sync(token, { cursor, records }));
  if (reply.historyLost) throw new Error("The server has lost history");
  return reply;
}

/** What a new device would receive. */
export async function pullAll(api: Api, token: string): Promise<SyncRecord[]> {
  const pages: SyncPage[] = [];
  do pages.push(await push(api, token, [], pages.at(-1)?.cursor));
  while (pages.at(-1)?.more);
  return pages.flatMap((page) => page.records);
}
