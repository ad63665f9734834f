import type { Visibility } from "@moonthread/core";

import type { DEMO_PEOPLE } from "./people";
import type { Picture } from "./pictures";

export interface DemoMemory {
  author: keyof typeof DEMO_PEOPLE;
  age: [amount: number, unit: "days" | "years"];
  visibility: Visibility;
  text: string;
  pictures?: Picture[];
}

/** Newest first. */
export const DEMO_MEMORIES: DemoMemory[] = [
  {
    author: "jun",
    age: [1, "days"],
    visibility: "partner",
    text: "We missed the last ferry and got this instead.",
    pictures: ["bench", "lighthouse", "lanterns"],
  },
  {
    author: "ana",
    age: [1, "days"],
    visibility: "public",
    text: "Eleven years today. He still packs two forks and one slice of cake, and still acts surprised.",
    pictures: ["cake"],
  },
  {
    author: "theo",
    age: [2, "days"],
    visibility: "public",
    text: "Walked up alone for the sunrise. Saving the other half of the bench for someone.",
    pictures: ["balloons", "dunes"],
  },
  {
    author: "mei",
    age: [3, "days"],
    visibility: "private",
    text: "Birthday plan: the record he keeps picking up and putting back. The shop is holding it under my name.",
  },
  {
    author: "mei",
    age: [4, "days"],
    visibility: "public",
    text: "Different cities, same moon. We both went outside at nine to check.",
    pictures: ["skyline"],
  },
  {
    author: "ana",
    age: [8, "days"],
    visibility: "public",
    text: "Best advice we ever got: argue about the dishes while doing the dishes. Nobody stays furious in rubber gloves.",
  },
  {
    author: "mei",
    age: [12, "days"],
    visibility: "partner",
    text: "Our first try at dumplings. Eleven survived, and we ate the other nineteen as soup.",
    pictures: ["dumplings"],
  },
  {
    author: "theo",
    age: [19, "days"],
    visibility: "public",
    text: "My grandparents met at this harbour in 1961. She says he fell in. He says he dived.",
    pictures: ["harbour"],
  },
  {
    author: "jun",
    age: [34, "days"],
    visibility: "partner",
    text: "Four days on the coast road. You navigated, so we saw a lot of it twice.",
    pictures: ["lighthouse", "balloons", "coast", "tent"],
  },
  {
    author: "mei",
    age: [49, "days"],
    visibility: "partner",
    text: "One key each. No sofa yet, so dinner was on a box marked FRAGILE. The view from our kitchen!",
    pictures: ["skyline"],
  },
  {
    author: "jun",
    age: [96, "days"],
    visibility: "public",
    text: "She said it was a short walk. It was nineteen kilometres. I would go again tomorrow.",
    pictures: ["tent", "meadow", "dunes"],
  },
  {
    author: "mei",
    age: [270, "days"],
    visibility: "partner",
    text: "The trees were only out for five days and we caught the last one. 明年再来。",
    pictures: ["branch", "meadow"],
  },
  {
    author: "mei",
    age: [330, "days"],
    visibility: "partner",
    text: "The power went out, so we counted stars from the roof. You got to forty and fell asleep.",
    pictures: ["night"],
  },
  {
    author: "jun",
    age: [1, "years"],
    visibility: "private",
    text: "She hums when she reads recipes. I don't think she knows, and I'm never telling her.",
  },
  {
    author: "jun",
    age: [444, "days"],
    visibility: "partner",
    text: "Day 520. You had to explain why that one matters, and now it's my favourite number.",
    pictures: ["dusk"],
  },
  {
    author: "jun",
    age: [700, "days"],
    visibility: "partner",
    text: "Our first trip. One umbrella, no map, zero regrets.",
    pictures: ["umbrella"],
  },
  {
    author: "mei",
    age: [962, "days"],
    visibility: "partner",
    text: "Day one. We said one cup of tea and stayed until they stacked the chairs.",
    pictures: ["tea"],
  },
];
