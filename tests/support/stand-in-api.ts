import { type Api, type ApiFailure, fail, type Result, succeed } from "@/lib/api";
import type { SubtitleTimes } from "@/schema/course";
import {
  emailStartRequest,
  emailVerifyRequest,
  type SignInReply,
  type SyncRecord,
  type SyncReply,
  syncRequest,
} from "@/schema/wire";
import { LOG_WINDOW, PAGE_SIZE, readCursor, writeCursor } from "@/server/cursor";
import { checkRecords, merge } from "@/server/merge";
import { parseRequest, Refusal } from "@/server/refusal";

/** `changes` holds every version ever accepted, so a change's number is its position. */
type Account = { id: string; authId: string; changes: { record: SyncRecord; tag: string }[] };

const CODE_TRIES = 5;

const currentVersions = ({ changes }: Account) => [
  ...new Map(changes.map(({ record }, index) => [`${record.table}/${record.id}`, { record, seq: index + 1 }])).values(),
];

// Everything crosses as JSON, as it would a network.
const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** The backend in memory: its six methods, an online flag and canned failures. */
export class StandInApi implements Api {
  online = true;
  readonly videos = new Map<string, SubtitleTimes>();
  private readonly canned: { failure: ApiFailure; afterServing: boolean }[] = [];
  private readonly codes = new Map<string, { code: string; tries: number }>();
  private readonly mailed = new Map<string, string>();
  private readonly sessions = new Map<string, Account>();
  private readonly deleted = new Set<Account>();
  private readonly accounts: Account[] = [];
  private serial = 0;

  /** The next call fails without reaching the backend. */
  failNext(failure: ApiFailure): void {
    this.canned.push({ failure, afterServing: false });
  }

  /** The next call is served, but its caller sees a timeout. */
  loseNextReply(): void {
    this.canned.push({ failure: "timeout", afterServing: true });
  }

  lastCode(email: string): string {
    return this.mailed.get(email.trim().toLowerCase()) ?? "";
  }

  storedRecords(token: string): SyncRecord[] {
    return currentVersions(this.accountOf(token)).map(({ record }) => record);
  }

  /** Returns a function that rolls this account back to how it is now. */
  backUp(token: string): () => void {
    const account = this.accountOf(token);
    const changes = [...account.changes];
    return () => {
      account.changes = [...changes];
    };
  }

  startEmail: Api["startEmail"] = (address, language) =>
    this.serve(() => {
      const { email } = parseRequest(emailStartRequest, { email: address, language });
      const code = String(100_000 + ++this.serial);
      this.codes.set(email, { code, tries: 0 });
      this.mailed.set(email, code);
      return { delivery: "email" as const };
    });

  verifyEmail: Api["verifyEmail"] = (address, typed) =>
    this.serve(() => {
      const { email, code } = parseRequest(emailVerifyRequest, { email: address, code: typed });
      const sent = this.codes.get(email);
      if (!sent || ++sent.tries > CODE_TRIES) throw new Refusal("codeExpired", "");
      if (sent.code !== code) throw new Refusal("wrongCode", "");
      this.codes.delete(email);
      return this.signIn(`email:${email}`, email);
    });

  /** Takes any token but an empty one, as the Apple user of that name. */
  signInWithApple: Api["signInWithApple"] = ({ identityToken }) =>
    this.serve(() => {
      if (!identityToken) throw new Refusal("appleFailed", "");
      return this.signIn(`apple:${identityToken}`, null);
    });

  sync: Api["sync"] = (token, request) =>
    this.serve(() => {
      const account = this.accountOf(token);
      const { cursor, records, endSession } = parseRequest(syncRequest, copy(request));
      if (endSession) this.sessions.delete(token);
      return this.exchange(account, cursor, records);
    });

  getVideo: Api["getVideo"] = (token, id) =>
    this.serve(() => {
      this.accountOf(token);
      const subtitles = this.videos.get(id);
      if (!subtitles) throw new Refusal("notFound", "");
      return { url: `https://stand-in.invalid/videos/${id}`, subtitles };
    });

  deleteAccount: Api["deleteAccount"] = (token) =>
    this.serve(() => {
      this.deleted.add(Object.assign(this.accountOf(token), { changes: [] }));
      return {};
    });

  private async serve<T>(answer: () => T): Promise<Result<T>> {
    if (!this.online) return fail("offline");
    const canned = this.canned.shift();
    if (canned && !canned.afterServing) return fail(canned.failure);
    try {
      const value = copy(answer());
      return canned ? fail(canned.failure) : succeed(value);
    } catch (error) {
      if (error instanceof Refusal) return fail(canned?.failure ?? error.code);
      throw error;
    }
  }

  private signIn(authId: string, email: string | null): SignInReply {
    const theirs = this.accounts.filter((account) => account.authId === authId);
    let account = theirs.find((candidate) => !this.deleted.has(candidate));
    if (!account) {
      account = { id: `user${++this.serial}`, authId, changes: [] };
      this.accounts.push(account);
    }
    const token = `${account.id}.${++this.serial}`;
    this.sessions.set(token, account);
    const deletedUserIds = theirs.filter((earlier) => this.deleted.has(earlier)).map(({ id }) => id);
    return { token, user: { id: account.id, email }, deletedUserIds };
  }

  private accountOf(token: string): Account {
    const account = this.sessions.get(token);
    if (!account) throw new Refusal("unauthorized", "");
    if (this.deleted.has(account)) throw new Refusal("accountDeleted", "");
    return account;
  }

  private exchange(account: Account, cursorText: string | null, pushed: unknown[]): SyncReply {
    const cursor = readCursor(cursorText);
    const tagAt = (head: number) => (head === 0 ? "" : account.changes[head - 1]?.tag);
    if (tagAt(cursor.head) !== cursor.tag) return { historyLost: true };

    const headBefore = account.changes.length;
    const { valid, rejected } = checkRecords(pushed);
    const stored = currentVersions(account).map(({ record }) => record);
    const { accepted, winners } = merge(valid, stored);
    const tag = `tag${++this.serial}`;
    account.changes.push(...accepted.map((record) => ({ record, tag })));

    const page = currentVersions(account)
      .filter(({ seq }) => seq > cursor.after && seq <= headBefore)
      .filter(({ record, seq }) => record.table !== "reviewLogs" || seq > headBefore - LOG_WINDOW)
      .sort((a, b) => a.seq - b.seq)
      .slice(0, PAGE_SIZE);
    const head = account.changes.length;
    const pageEnd = page[PAGE_SIZE - 1];
    return {
      historyLost: false,
      cursor: writeCursor({ after: pageEnd?.seq ?? head, head, tag: tagAt(head) ?? "" }),
      more: pageEnd !== undefined,
      records: page.map(({ record }) => record),
      winners,
      rejected,
    };
  }
}
