import { AppleAuthenticationScope, addRevokeListener, signInAsync } from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { AppleRequest } from "@/schema/wire";
import { fail, type Result, succeed } from "./api";

export async function askAppleForCredential(): Promise<Result<AppleRequest>> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) return fail("appleFailed");
    return succeed({ identityToken, authorizationCode, nonce });
  } catch (error) {
    return fail((error as { code?: string }).code === "ERR_REQUEST_CANCELED" ? "cancelled" : "appleFailed");
  }
}

/** Apple asks apps to sign out when the learner withdraws access in the phone's settings. */
export function onAppleRevoked(listener: () => void): (() => void) | undefined {
  const subscription = addRevokeListener(listener);
  return () => subscription.remove();
}
