// The columns that queries use. Keys, indexes and cascades are in migrations/.
import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";
import type { TableName } from "@/schema/records";

const whole = (name: string) => bigint(name, { mode: "number" }).notNull();

export const secrets = pgTable("secrets", {
  name: text("name").notNull(),
  value: text("value").notNull(),
});

export const users = pgTable("users", {
  id: text("id").notNull(),
  authId: text("auth_id").notNull(),
  email: text("email"),
  appleRefreshToken: text("apple_refresh_token"),
  /** The `seq` of this user's latest change. */
  head: whole("head").default(0),
  createdAt: whole("created_at"),
});

/** All that is left of a deleted account: what tells its other devices to wipe themselves. */
export const deletedUsers = pgTable("deleted_users", { id: text("id").notNull() });

export const sessions = pgTable("sessions", {
  tokenHash: text("token_hash").notNull(),
  userId: text("user_id").notNull(),
  expiresAt: whole("expires_at"),
});

export const signInCodes = pgTable("sign_in_codes", {
  addressHash: text("address_hash").notNull(),
  codeHash: text("code_hash").notNull(),
  tries: integer("tries").notNull(),
  expiresAt: whole("expires_at"),
});

export const rateWindows = pgTable("rate_windows", {
  keyHash: text("key_hash").notNull(),
  count: integer("count").notNull(),
  expiresAt: whole("expires_at"),
});

export const records = pgTable("records", {
  userId: text("user_id").notNull(),
  table: text("table_name").$type<TableName>().notNull(),
  id: text("id").notNull(),
  seq: whole("seq"),
  updatedAt: whole("updated_at"),
  device: text("device").notNull(),
  /** JSON as text, since jsonb refuses some characters that a note can hold. Null is a tombstone. */
  data: text("data"),
});

/** A random tag for each value that `head` has had, by which a cursor from a lost history is known. */
export const commits = pgTable("commits", {
  userId: text("user_id").notNull(),
  head: whole("head"),
  tag: text("tag").notNull(),
});
