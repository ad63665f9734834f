import type { DemoSeeder } from "./DemoSeeder";

export const seedSquare: DemoSeeder = () => Promise.resolve();
