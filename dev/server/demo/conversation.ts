import type { Picture } from "./pictures";

export interface DemoMessage {
  sender: "mei" | "jun";
  text?: string;
  photo?: Picture;
  voiceDurationSec?: number;
  /** Quotes the message this many positions earlier. */
  replyOffset?: number;
  /** The recipient's reaction. */
  reaction?: string;
  isUnread?: boolean;
}

export interface DemoExchange {
  daysAgo: number;
  /** Local time. */
  startHour: number;
  messages: DemoMessage[];
}

export const PAST_EXCHANGES: DemoExchange[] = [
  {
    daysAgo: 5,
    startHour: 7,
    messages: [
      { sender: "jun", text: "Made the train with forty seconds to spare" },
      { sender: "mei", text: "Your scarf did not. It's on the kitchen chair", reaction: "😂" },
      { sender: "jun", text: "Look after it for me. It likes to be worn to the bakery" },
      { sender: "mei", text: "Check the side pocket of your bag" },
      { sender: "jun", text: "You packed me a clementine with a FACE on it", reaction: "❤️" },
      { sender: "jun", photo: "clementine", text: "He has the window seat" },
    ],
  },
  {
    daysAgo: 4,
    startHour: 19,
    messages: [
      { sender: "mei", text: "How was day one?" },
      { sender: "jun", text: "Long. Nice people, terrible coffee. But this is the walk back to the hotel" },
      { sender: "jun", photo: "harbour", reaction: "😮" },
      { sender: "mei", text: "I cooked for two again. Lunch is sorted until Thursday" },
      { sender: "mei", text: "We're going back there together, by the way", replyOffset: 2 },
      { sender: "jun", text: "I've already picked our bench", reaction: "❤️" },
    ],
  },
  {
    daysAgo: 2,
    startHour: 12,
    messages: [
      { sender: "jun", text: "Presenting in ten minutes. Say something calming" },
      { sender: "mei", text: "You explained it to my grandmother and she asked a follow-up question. You're ready" },
      { sender: "mei", text: "加油！" },
      { sender: "jun", text: "🫡" },
    ],
  },
  {
    daysAgo: 2,
    startHour: 14,
    messages: [
      { sender: "jun", text: "They said yes!!", reaction: "🎉" },
      { sender: "mei", voiceDurationSec: 6, reaction: "😂" },
      { sender: "jun", text: "I played that out loud in the lift", replyOffset: 1 },
    ],
  },
  {
    daysAgo: 1,
    startHour: 22,
    messages: [
      { sender: "mei", text: "Are you near a window? Look up" },
      { sender: "mei", photo: "skyline", reaction: "❤️" },
      { sender: "jun", text: "Found it. Same moon" },
      { sender: "mei", text: "One more sleep. 晚安" },
      { sender: "jun", text: "🌙" },
    ],
  },
];

/** Sent in the minutes before the demo starts. */
export const RECENT_MESSAGES: DemoMessage[] = [
  { sender: "jun", photo: "lanterns", text: "Last look. On my way home", reaction: "❤️" },
  { sender: "mei", text: "Dumplings or noodles?" },
  { sender: "jun", voiceDurationSec: 9 },
  { sender: "mei", text: "“Both” is correct", replyOffset: 1, reaction: "😂" },
  { sender: "mei", text: "I'm the one in your scarf" },
  { sender: "jun", text: "I'd know you anywhere", isUnread: true },
];
