/** A browser's screen reader follows `role="status"` by itself. */
export function announce(): void {}
