import { seedAlbums } from "./albums";
import { seedAnniversaries } from "./anniversaries";
import { seedChat } from "./chat";
import { seedMemories } from "./memories";
import { seedNotifications } from "./notifications";
import { seedSquare } from "./square";
import type { DemoSeeder } from "./DemoSeeder";

/** In dependency order. */
export const demoSeeders: DemoSeeder[] = [
  seedMemories,
  seedAnniversaries,
  seedSquare,
  seedAlbums,
  seedChat,
  seedNotifications,
];
