/** The sides of the editor's crops, in points. A tall screen has room to spare under the board, which goes to them. */
export function cropSides(screenHeight: number): { question: number; keys: number; harbor: number } {
  return screenHeight >= 780
    ? { question: 156, keys: 112, harbor: 58 }
    : { question: 124, keys: 68, harbor: 48 };
}
