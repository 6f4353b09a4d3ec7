import { useEffect, useRef, useState } from "react";

export type Loaded<T> = { value?: T; ready: boolean; failed: boolean; retry(): void };

/** Runs `load` whenever `key` changes. A result never shows under another key. */
export function useLoaded<T>(key: string, load: () => Promise<T>): Loaded<T> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ request: string; value?: T; failed?: true }>();
  const latestLoad = useRef(load);
  latestLoad.current = load;
  const request = `${attempt} ${key}`;

  useEffect(() => {
    let wanted = true;
    latestLoad.current().then(
      (value) => wanted && setResult({ request, value }),
      () => wanted && setResult({ request, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [request]);

  const current = result?.request === request ? result : undefined;
  return {
    value: current?.value,
    ready: current !== undefined && !current.failed,
    failed: current?.failed ?? false,
    retry: () => setAttempt(attempt + 1),
  };
}
