/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const watchOtherTabs: (onWrite: (key: string, value: string | null) => void) => void = () => undefined;
