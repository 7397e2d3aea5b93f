/** A moment as the phone's language writes it. In another year, the year takes the place of the time. */
export function dayAndTime(moment: string): string {
  const date = new Date(moment);
  const detail: Intl.DateTimeFormatOptions =
    date.getFullYear() === new Date().getFullYear()
      ? { hour: "numeric", minute: "2-digit" }
      : { year: "numeric" };
  return date.toLocaleString(undefined, { month: "short", day: "numeric", ...detail });
}
