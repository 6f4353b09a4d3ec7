// What the app and the backend say to each other.
import { z } from "zod";
import { LANGUAGES } from "./constants";
import type { SubtitleTimes } from "./course";
import { type Row, type TableName, tableSchemas } from "./records";

export const MAX_BODY_BYTES = 4 * 1024 * 1024;
const MAX_RECORDS_PER_PUSH = 500;

const BURMESE_ZERO = 0x1040;

/** Codes arrive pasted with spaces, or typed in full-width or Burmese digits. */
const toPlainDigits = (code: string) =>
  code
    .normalize("NFKC")
    .replace(/[၀-၉]/g, (digit) => String(digit.charCodeAt(0) - BURMESE_ZERO))
    .replace(/[\s\p{Cf}-]/gu, "");

const email = z.string().normalize("NFKC").trim().toLowerCase().pipe(z.email().max(254));

export const emailStartRequest = z.object({ email, language: z.enum(LANGUAGES).default("en") });

export const emailVerifyRequest = z.object({ email, code: z.string().max(100).transform(toPlainDigits) });

export const appleRequest = z.object({
  identityToken: z.string().max(8000),
  authorizationCode: z.string().max(1000),
  /** Apple was given this value's SHA-256, so a stolen token is of no use without it. */
  nonce: z.string().min(16).max(200),
});

export const syncRequest = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}\.\d{1,15}\.[\w-]{0,40}$/)
    .nullable(),
  /** Checked one by one, so that an invalid record does not block the rest. */
  records: z.array(z.unknown()).max(MAX_RECORDS_PER_PUSH),
  /** Revokes the session once this call is done. */
  endSession: z.boolean().optional(),
});

export const recordEnvelope = z.object({
  table: z.enum(Object.keys(tableSchemas) as TableName[]),
  // PostgreSQL's text and MMKV's keys cannot hold these characters.
  id: z.string().regex(/^[^\p{Cc}\p{Cs}\\]{1,100}$/u),
  // Leaves room for every later edit to add one.
  updatedAt: z.int().min(0).max(1e15),
  device: z.string().regex(/^[\w-]{1,32}$/),
  data: z.unknown(),
});

export type SyncRecord<Table extends TableName = TableName> = {
  table: Table;
  id: string;
  updatedAt: number;
  device: string;
  /** Null is a tombstone. */
  data: Row<Table> | null;
};

export type SyncRequest = { cursor: string | null; records: SyncRecord[]; endSession?: boolean };

export type Rejection = { index: number; reason: string };

export type SyncPage = {
  historyLost: false;
  cursor: string;
  more: boolean;
  /** Changes since the request's cursor. */
  records: SyncRecord[];
  /** The stored versions that pushed records lost to. */
  winners: SyncRecord[];
  /** Every pushed record that is not listed here is acknowledged. */
  rejected: Rejection[];
};

export type SyncReply = SyncPage | { historyLost: true };

export type AppleRequest = z.infer<typeof appleRequest>;
export type CodeDelivery = { delivery: "email" | "terminal" };
export type User = { id: string; email: string | null };

export type SignInReply = {
  token: string;
  user: User;
  /** This person's earlier, deleted accounts, for a device that was signed out at the time to wipe. */
  deletedUserIds: string[];
};

export type VideoReply = { url: string; subtitles: SubtitleTimes };

export type ErrorCode =
  | "badRequest"
  | "invalidEmail"
  | "wrongCode"
  | "codeExpired"
  | "appleFailed"
  | "unauthorized"
  | "notFound"
  | "accountDeleted"
  | "tooLarge"
  | "rateLimited"
  | "mailFailed"
  | "server";

export type ErrorReply = { error: ErrorCode; message: string };
