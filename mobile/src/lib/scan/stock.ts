/** What the box has left of a piece, which is negative when the board holds too many. */
export function describeStock(left: number): string {
  return left < 0 ? `${-left} extra` : `${left} left`;
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
