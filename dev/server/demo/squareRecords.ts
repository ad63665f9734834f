import type { DEMO_PEOPLE } from "./people";

type DemoPerson = keyof typeof DEMO_PEOPLE;

interface DemoEngagement {
  /** The start of a public memory's text in memoryRecords.ts. */
  textPrefix: string;
  likedBy: DemoPerson[];
  /** Each thread is a comment followed by its replies. */
  threads: [DemoPerson, string][][];
}

/** Follower, followee. */
export const DEMO_FOLLOWS: [DemoPerson, DemoPerson][] = [
  ["mei", "jun"],
  ["mei", "ana"],
  ["jun", "mei"],
  ["jun", "theo"],
  ["ana", "mei"],
  ["theo", "ana"],
  ["theo", "mei"],
];

export const DEMO_ENGAGEMENTS: DemoEngagement[] = [
  {
    textPrefix: "Eleven years today",
    likedBy: ["mei", "jun", "theo"],
    threads: [
      [["mei", "Happy anniversary, you two!"]],
      [
        ["theo", "Who gets the last bite?"],
        ["ana", "Eleven years, and he has never once had it."],
      ],
    ],
  },
  {
    textPrefix: "Walked up alone",
    likedBy: ["ana", "jun"],
    threads: [[["ana", "Whoever it is will love that view."]]],
  },
  {
    textPrefix: "Different cities",
    likedBy: ["ana", "theo"],
    threads: [
      [
        ["ana", "We did this for two years. It ends, I promise."],
        ["mei", "I needed to hear that tonight. Thank you."],
      ],
      [["jun", "Mine was slightly bigger."]],
    ],
  },
  {
    textPrefix: "Best advice",
    likedBy: ["mei", "theo"],
    threads: [
      [
        ["jun", "Ordering a second pair of gloves."],
        ["mei", "We don't own a first pair."],
      ],
    ],
  },
  { textPrefix: "My grandparents", likedBy: ["mei", "jun", "ana"], threads: [[["mei", "I believe her."]]] },
];
