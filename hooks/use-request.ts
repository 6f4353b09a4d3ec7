import { useRef, useState } from "react";
import type { ApiFailure, Result } from "@/lib/api";

/** One call to the backend at a time, with its failure kept for showing inline. */
export function useRequest() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Exclude<ApiFailure, "cancelled">>();
  const underWay = useRef(false);

  async function send<T>(call: () => Promise<Result<T>>, onSuccess?: (value: T) => void) {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setFailure(undefined);
    const result = await call();
    underWay.current = false;
    setBusy(false);
    if (result.ok) onSuccess?.(result.value);
    else if (result.error !== "cancelled") setFailure(result.error);
  }

  return { busy, failure, send, clear: () => setFailure(undefined) };
}
