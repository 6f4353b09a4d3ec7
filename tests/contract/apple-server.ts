// Apple's three endpoints, as its REST documentation describes them, on loopback.
import { createHash, generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { jwtVerify, SignJWT } from "jose";

const ISSUER = "https://appleid.apple.com";
const CLIENT_ID = "test.fujimichi.app";
const TEAM_ID = "TEAM123456";
const KEY_ID = "KEY1234567";

export const newSigningKey = () => generateKeyPairSync("rsa", { modulusLength: 2048 });

export async function startAppleServer() {
  const appleKey = newSigningKey();
  const teamKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const unusedCodes = new Map();
  const state = { revoked: [], down: false };

  async function answer(path, form) {
    if (state.down) throw new Error("down");
    if (path === "/auth/keys") {
      return { keys: [{ ...appleKey.publicKey.export({ format: "jwk" }), kid: "apple", alg: "RS256", use: "sig" }] };
    }
    const { protectedHeader } = await jwtVerify(form.get("client_secret"), teamKey.publicKey, {
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: ISSUER,
      algorithms: ["ES256"],
      requiredClaims: ["iat", "exp"],
    });
    if (protectedHeader.kid !== KEY_ID || form.get("client_id") !== CLIENT_ID) throw new Error("invalid_client");
    if (path === "/auth/revoke" && form.get("token_type_hint") === "refresh_token") {
      state.revoked.push(form.get("token"));
      return undefined;
    }
    const tokens = unusedCodes.get(form.get("code"));
    unusedCodes.delete(form.get("code"));
    if (path !== "/auth/token" || form.get("grant_type") !== "authorization_code" || !tokens) {
      throw new Error("invalid_grant");
    }
    return tokens;
  }

  const server = createServer(async (request, response) => {
    try {
      response.end(JSON.stringify(await answer(request.url, new URLSearchParams(await text(request)))));
    } catch (error) {
      response.writeHead(400).end(JSON.stringify({ error: error.message }));
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    state,
    settings: {
      APPLE_URL: `http://127.0.0.1:${server.address().port}`,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: teamKey.privateKey.export({ format: "pem", type: "pkcs8" }),
    },
    /** What the phone sends after Apple's sheet. */
    async credential(sub, claims = {}, key = appleKey) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      const identityToken = await new SignJWT({
        iss: ISSUER,
        aud: CLIENT_ID,
        exp: Math.floor(Date.now() / 1000) + 600,
        nonce: createHash("sha256").update(nonce).digest("hex"),
        sub,
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256", kid: "apple" })
        .sign(key.privateKey);
      unusedCodes.set(authorizationCode, { refresh_token: `refresh-${sub}`, id_token: identityToken });
      return { identityToken, authorizationCode, nonce };
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
