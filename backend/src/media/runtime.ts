import type { Database } from "../database/schema";
import type { Settings } from "../settings/settings";

export interface MediaRuntime {
  close(): Promise<void>;
}

export function openMediaRuntime(_settings: Settings, _database: Database): Promise<MediaRuntime> {
  return Promise.resolve({ close: () => Promise.resolve() });
}
