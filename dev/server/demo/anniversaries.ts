import type { DemoSeeder } from "./DemoSeeder";

export const seedAnniversaries: DemoSeeder = () => Promise.resolve();
