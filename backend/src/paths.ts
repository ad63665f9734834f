import { fileURLToPath } from "node:url";

// Both `backend/src` and the bundle's `backend/dist` are two levels below the project root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../frontend/dist", import.meta.url));
