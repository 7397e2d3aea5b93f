/** Reports what the browser's other tabs write to the storage. */
export function watchOtherTabs(onWrite: (key: string, value: string | null) => void): void {
  addEventListener("storage", ({ key, newValue }) => key && onWrite(key, newValue));
}
