import { z } from "zod";

// Each takes what version 1 stored. A damaged part is passed on as it is, for the store's own schema to judge.

type Stored = Record<string, unknown>;

const draftOne = z
  .looseObject({
    reviewedAt: z.unknown(),
    unanswered: z.object({ key: z.string(), corners: z.unknown() }).nullable(),
  })
  .transform(({ reviewedAt, unanswered, ...draft }) => ({
    ...draft,
    reviewedCorners: reviewedAt,
    unanswered: unanswered && { key: unanswered.key, triedCorners: [unanswered.corners] },
  }));

export function draftFromVersionOne(stored: Stored): Stored {
  return { ...stored, ...z.object({ draft: draftOne }).safeParse(stored).data };
}

/** Version 1 read only places, kept no confidence, and filled types in, so all but the player's choices are doubtful. */
const placeOne = z
  .object({ coast: z.number(), type: z.string().nullable(), chosen: z.boolean() })
  .transform(({ coast, type, chosen }) => {
    if (chosen) return { coast, type, origin: "chosen", doubtful: false };
    return { coast, type, origin: type ? "implied" : "read", doubtful: true };
  });

const planOne = z.looseObject({ places: z.array(placeOne) });

export function editsFromVersionOne(stored: Stored): Stored {
  const harbors = z.object({ now: planOne, past: z.array(planOne) });
  return { ...stored, ...z.object({ harbors }).safeParse(stored).data };
}
