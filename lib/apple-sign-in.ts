// Android and the web; iOS has its own file.
import type { AppleRequest } from "@/schema/wire";
import { fail, type Result } from "./api";

export const askAppleForCredential = async (): Promise<Result<AppleRequest>> => fail("appleFailed");

export const onAppleRevoked = (_listener: () => void): (() => void) | undefined => undefined;
