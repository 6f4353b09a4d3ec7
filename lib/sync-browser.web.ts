// A sync in another tab writes thousands of keys, each with an event of its own.
const SETTLE_MS = 200;

export function onOtherTabWrite(listener: () => void): (() => void) | undefined {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const onStorage = () => {
    clearTimeout(timer);
    timer = setTimeout(listener, SETTLE_MS);
  };
  window.addEventListener("storage", onStorage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener("storage", onStorage);
  };
}

/** In Chromium, NetInfo listens only for a change of connection type, and can miss these. */
export function onBrowserConnectionChange(listener: () => void): (() => void) | undefined {
  const listening = new AbortController();
  for (const event of ["online", "offline"]) window.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}
