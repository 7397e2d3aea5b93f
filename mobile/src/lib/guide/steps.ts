export const GUIDE_STEPS = [
  {
    key: "generate",
    title: "Deal a new island",
    text: "Tap Generate and copy the board onto your table. Options balance it, place the desert and shuffle the harbors. It all works offline.",
    picture: "An island of 19 tiles with nine harbors",
  },
  {
    key: "tiles",
    title: "Read the tiles",
    text: "The more dots under a number, the more often it is rolled. The red 6 and 8 pay the most. Pinch the board for a closer look.",
    picture: "Tiles up close, each with its number and dots",
  },
  {
    key: "analysis",
    title: "Know where to settle",
    text: "Analyze ranks the ten best spots and plans an opening for your seat. Mark each settlement as it is placed, and the advice follows.",
    picture: "The island with its three best spots marked",
  },
  {
    key: "dice",
    title: "Keep the dice honest",
    text: "Roll in the app, or tap in the total of your own dice. A chart shows how often each number came up, beside how often it should.",
    picture: "Two dice",
  },
  {
    key: "share",
    title: "Share and scan",
    text: "Send a board as a picture or a code. Already set up? Scan reads your real board from a photo, ready to analyze.",
    picture: "The island in a camera's viewfinder",
  },
] as const;

export type GuideStep = (typeof GUIDE_STEPS)[number];

/** The step that fills most of the pager. iOS scrolls past both ends. */
export function stepAtOffset(offset: number, pageWidth: number): number {
  return Math.min(GUIDE_STEPS.length - 1, Math.max(0, Math.round(offset / pageWidth)));
}
