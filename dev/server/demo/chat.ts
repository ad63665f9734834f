import type { DemoSeeder } from "./DemoSeeder";

export const seedChat: DemoSeeder = () => Promise.resolve();
