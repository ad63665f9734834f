interface CheckInStep {
  question: string;
  /** Precedes the answer in the message to the assistant. */
  summaryPrefix: string;
  answers: string[];
}

export const CHECK_IN_STEPS: CheckInStep[] = [
  {
    question: "How close have you felt this week?",
    summaryPrefix: "This week I've felt",
    answers: ["Very close", "Mostly close", "A little distant", "Far apart"],
  },
  {
    question: "What has gone best?",
    summaryPrefix: "What has gone best:",
    answers: [
      "Laughing together",
      "Talking honestly",
      "Looking after each other",
      "Making plans",
      "Not much, honestly",
    ],
  },
  {
    question: "What would you like more of?",
    summaryPrefix: "I'd like more",
    answers: ["Time together", "Affection", "Listening", "Help with everyday things", "Space for myself"],
  },
];

/** `answers` are in the order of `CHECK_IN_STEPS`. */
export function formatCheckIn(answers: string[]): string {
  const lines = CHECK_IN_STEPS.map((step, index) => `${step.summaryPrefix} ${answers[index]?.toLowerCase()}.`);
  return ["Here's my relationship check-in.", ...lines].join("\n");
}
