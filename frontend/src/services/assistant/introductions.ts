import type { AssistantMode } from "@moonthread/core/base";

interface Introduction {
  title: string;
  message: string;
  openers: string[];
}

export const MODE_INTRODUCTIONS: Record<AssistantMode, Introduction> = {
  advice: {
    title: "What's on your mind?",
    message: "Let's think it through. I take no sides.",
    openers: [
      "We keep having the same argument",
      "How do we stay close when we're apart?",
      "How do I ask for more time together?",
    ],
  },
  tips: {
    title: "Find the words",
    message: "Get a few things to say, ready for your chat.",
    openers: [
      "Something better than “how was your day”",
      "Help me say sorry and mean it",
      "How do I bring up something hard?",
    ],
  },
  comfort: {
    title: "I'm listening",
    message: "Say as much or as little as you like.",
    openers: ["I miss them a lot tonight", "Today was a hard day", "Just keep me company for a bit"],
  },
  story: {
    title: "Once upon a time",
    message: "A story to fall asleep to, or to read aloud.",
    openers: ["A bedtime story for two", "Two people under the same moon", "Something silly about a first date"],
  },
  roleplay: {
    title: "Who shall I be?",
    message: "Rehearse a hard talk, or just play.",
    openers: ["Hi, is this seat taken?", "Can we talk about something?"],
  },
};

export const PLANNING_INTRODUCTION: Introduction = {
  title: "Let's plan it",
  message: "Tell me what you both love, or start from here.",
  openers: ["Help me plan this day", "Something special on a small budget", "We'll be apart that day"],
};

export const ROLE_SUGGESTIONS = ["Shy classmate", "First date", "Poet"];
