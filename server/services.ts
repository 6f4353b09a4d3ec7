import type { Apple } from "./apple";
import type { Database } from "./database";
import type { Hasher } from "./keys";
import type { Mailer } from "./mail";
import type { Settings } from "./settings";

export type Services = { settings: Settings; db: Database; hash: Hasher; mailer: Mailer; apple: Apple | undefined };
