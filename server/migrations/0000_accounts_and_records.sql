CREATE TABLE "secrets" (
  "name" text PRIMARY KEY,
  "value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
  "id" text PRIMARY KEY,
  "auth_id" text NOT NULL,
  "email" text,
  "apple_refresh_token" text,
  "head" bigint NOT NULL DEFAULT 0,
  "created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_users" (
  "id" text PRIMARY KEY
);
--> statement-breakpoint
CREATE TABLE "sessions" (
  "token_hash" text PRIMARY KEY,
  "user_id" text NOT NULL REFERENCES "users" ON DELETE CASCADE,
  "expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" ("user_id");
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
  "address_hash" text PRIMARY KEY,
  "code_hash" text NOT NULL,
  "tries" integer NOT NULL,
  "expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
  "key_hash" text PRIMARY KEY,
  "count" integer NOT NULL,
  "expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
  "user_id" text NOT NULL REFERENCES "users" ON DELETE CASCADE,
  "table_name" text NOT NULL,
  "id" text NOT NULL,
  "seq" bigint NOT NULL,
  "updated_at" bigint NOT NULL,
  "device" text NOT NULL,
  "data" text,
  PRIMARY KEY ("user_id", "table_name", "id")
);
--> statement-breakpoint
CREATE INDEX "records_in_order" ON "records" ("user_id", "seq");
--> statement-breakpoint
CREATE TABLE "commits" (
  "user_id" text NOT NULL REFERENCES "users" ON DELETE CASCADE,
  "head" bigint NOT NULL,
  "tag" text NOT NULL,
  PRIMARY KEY ("user_id", "head")
);
