import { createHash, createPrivateKey, type KeyObject } from "node:crypto";
import { createRemoteJWKSet, decodeJwt, jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import type { AppleRequest } from "@/schema/wire";
import { logError } from "./log";
import { Refusal } from "./refusal";
import type { Settings } from "./settings";

const APPLE_ISSUER = "https://appleid.apple.com";
const APPLE_TIMEOUT_MS = 4000;

const identityClaims = z.object({ sub: z.string(), nonce: z.string(), email: z.string().optional() });
const tokenReply = z.object({ refresh_token: z.string(), id_token: z.string() });

type AppleIdentity = { subject: string; email: string | null; refreshToken: string };

export type Apple = {
  identify(request: AppleRequest): Promise<AppleIdentity>;
  /** Apple requires this when an account is deleted. */
  revoke(refreshToken: string): Promise<void>;
};

const failure = (code: string) => Object.assign(new Error(code), { code });

function readPrivateKey(text: string): KeyObject {
  try {
    return createPrivateKey(text.replaceAll("\\n", "\n"));
  } catch {
    throw new Error("APPLE_PRIVATE_KEY: not the text of a .p8 file");
  }
}

export function createApple(settings: Settings): Apple | undefined {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_URL } = settings;
  if (!clientId || !teamId || !APPLE_PRIVATE_KEY) return undefined;
  const privateKey = readPrivateKey(APPLE_PRIVATE_KEY);
  const publicKeys = createRemoteJWKSet(new URL("/auth/keys", APPLE_URL), { timeoutDuration: APPLE_TIMEOUT_MS });

  const post = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(privateKey);
    const response = await fetch(new URL(path, APPLE_URL), {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (!response.ok) throw failure(`APPLE_STATUS_${response.status}`);
    return response;
  };

  async function check({ identityToken, authorizationCode, nonce }: AppleRequest): Promise<AppleIdentity> {
    const { payload } = await jwtVerify(identityToken, publicKeys, {
      issuer: APPLE_ISSUER,
      audience: clientId,
      requiredClaims: ["exp"],
    });
    const claims = identityClaims.parse(payload);
    if (claims.nonce !== createHash("sha256").update(nonce).digest("hex")) throw failure("WRONG_NONCE");
    // Apple takes a code once, which also stops a replay of this whole request.
    const response = await post("/auth/token", { grant_type: "authorization_code", code: authorizationCode });
    const tokens = tokenReply.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== claims.sub) throw failure("CODE_OF_ANOTHER_USER");
    return { subject: claims.sub, email: claims.email ?? null, refreshToken: tokens.refresh_token };
  }

  return {
    identify: (request) =>
      check(request).catch((error) => {
        logError("Apple sign-in", error);
        throw new Refusal("appleFailed", "Apple did not confirm this sign-in");
      }),
    async revoke(token) {
      await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}
