import { create } from "zustand";
import type { UserDb } from "@/db/user-db";
import type { ApiFailure } from "@/lib/api";
import { api } from "@/lib/api-client";
import { retryDelay, syncOutbox } from "@/lib/sync";

const QUIET_BEFORE_SYNC_MS = 5000;

type SyncState = {
  online: boolean;
  state: "idle" | "syncing" | "failed";
  failure: ApiFailure | null;
  /** Records that the server has not acknowledged. */
  pending: number;
  /** Joins the sync under way, if there is one. */
  syncNow(): Promise<void>;
};

type SyncTarget = {
  db: UserDb;
  token: string;
  /** Called after each sync, with its failure if it had one. */
  onFinished(failure: ApiFailure | null): Promise<void>;
};

type Link = SyncTarget & {
  failures: number;
  running?: Promise<void>;
  askedAgain?: boolean;
  timer?: ReturnType<typeof setTimeout>;
  unsubscribe(): void;
};

let active: Link | undefined;

export const useSync = create<SyncState>(() => ({ online: true, state: "idle", failure: null, pending: 0, syncNow }));

async function syncNow(): Promise<void> {
  if (!active) return;
  if (active.running) active.askedAgain = true;
  else active.running = run(active);
  await active.running;
}

function syncLater(link: Link, delayMs: number) {
  clearTimeout(link.timer);
  link.timer = setTimeout(syncNow, delayMs);
}

async function run(link: Link): Promise<void> {
  clearTimeout(link.timer);
  link.askedAgain = false;
  useSync.setState({ state: "syncing" });
  const result = await syncOutbox(link.db.outbox, api, link.token, () => active === link);
  if (active !== link) return;
  link.running = undefined;

  const failure = result.ok ? null : result.error;
  // Sending an invalid record again at once would not help; it goes along with the next sync.
  link.failures = failure && failure !== "recordRejected" ? link.failures + 1 : 0;
  // A reconnection that was reported while a doomed request was in flight should not wait out the back-off.
  if (link.failures > 0) syncLater(link, link.askedAgain ? 0 : retryDelay(link.failures, Math.random()));
  useSync.setState({ state: failure ? "failed" : "idle", failure, pending: link.db.outbox.size });
  await link.onFinished(failure);
}

export function startSyncing(target: SyncTarget): void {
  stopSyncing();
  const { outbox } = target.db;
  const link: Link = {
    ...target,
    failures: 0,
    unsubscribe: target.db.subscribe(() => {
      if (outbox.size !== useSync.getState().pending) useSync.setState({ pending: outbox.size });
      if (outbox.size > 0 && !link.running && link.failures === 0) syncLater(link, QUIET_BEFORE_SYNC_MS);
    }),
  };
  active = link;
  useSync.setState({ pending: outbox.size });
  void syncNow();
}

export function stopSyncing(): void {
  clearTimeout(active?.timer);
  active?.unsubscribe();
  active = undefined;
  useSync.setState({ state: "idle", failure: null, pending: 0 });
}
