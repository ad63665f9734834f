import type { OutboxOperation } from "@/services/account/Account";

export const chatOperations: OutboxOperation[] = [];
