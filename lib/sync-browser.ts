// Events that only a browser has; see the web file.
type Watch = (listener: () => void) => (() => void) | undefined;

export const onOtherTabWrite: Watch = () => undefined;

export const onBrowserConnectionChange: Watch = () => undefined;
