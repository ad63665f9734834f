import type { DemoSeeder } from "./DemoSeeder";

export const seedAlbums: DemoSeeder = () => Promise.resolve();
