/** A browser has no Back button of Android's, and its BackHandler logs an error when used. */
export function useAndroidBack(): void {}
