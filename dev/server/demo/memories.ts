import type { DemoSeeder } from "./DemoSeeder";

export const seedMemories: DemoSeeder = () => Promise.resolve();
