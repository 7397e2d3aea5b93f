import type { Context } from "./context";
import { admitWithin, countAttempts } from "./rateLimits";

interface Guess {
  email: string;
  /** The phone or the address that it came from. */
  source: string;
  /** The account has been signed in to from that source. */
  familiar: boolean;
  right: boolean;
}

/**
 * Bounds guessing without letting strangers lock the holder out. Every source has a limit of its own, and a familiar
 * one meets no other. Strangers share a pool too. Once that is empty each still gets a few spare guesses, so that it
 * takes dozens of addresses to stop a holder who is on a new phone in a new place.
 *
 * This runs after the password's check, so a right one is never counted. Past a limit it is refused like a wrong one.
 */
export function admitGuess(context: Context, { email, source, familiar, right }: Guess): Promise<void> {
  const bySource = { by: `${email} ${source}`, free: right };
  const byAll = { by: email, free: right };
  return context.transaction(async (tx) => {
    await admitWithin(context, tx, { rule: "guessesBySource", ...bySource });
    if (familiar) return;
    const [poolIsEmpty] = await countAttempts(context, tx, [{ rule: "guessesByStrangers", ...byAll }]);
    if (poolIsEmpty)
      await admitWithin(
        context,
        tx,
        { rule: "spareGuessesBySource", ...bySource },
        { rule: "spareGuesses", ...byAll },
      );
  });
}
