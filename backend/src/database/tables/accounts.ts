import type { Generated } from "kysely";

export interface AccountTables {
  users: {
    id: Generated<string>;
    auth_id: Generated<string>;
    email: string | null;
    nickname: Generated<string>;
    avatar_key: string | null;
    invite_code: string;
    time_zone: Generated<string>;
    shares_presence: Generated<boolean>;
    storage_used_bytes: Generated<number>;
    created_at: Date;
    deleted_at: Date | null;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    token_hash: Buffer;
    device_name: string | null;
    push_token: string | null;
    created_at: Date;
    last_used_at: Date;
  };
  sign_in_codes: { email: string; code_hash: Buffer; attempt_count: number; expires_at: Date };
  rate_limit_windows: { key_hash: Buffer; hit_count: number; expires_at: Date };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
  /** Maintained by triggers on `follows`. */
  follow_counts: { user_id: string; list: "followers" | "following"; follow_count: number };
  follows: { follower_id: string; followee_id: string; created_at: Date };
}
