/** The phone app carries all its files. The web twin fetches them ahead of need. */
export function keepForOffline(_packIds: string[]): void {}
