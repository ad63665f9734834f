import type { OutboxOperation } from "@/services/account/Account";

export const albumOperations: OutboxOperation[] = [];
