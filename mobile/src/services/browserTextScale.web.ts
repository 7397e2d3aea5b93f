const USUAL_FONT_SIZE = 16;

/** The browser's text size setting, which react-native-web ignores. */
export const browserTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
