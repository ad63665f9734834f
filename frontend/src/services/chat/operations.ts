import type { OutboxOperation } from "@/services/account/Account";

import { changeMessageOperation } from "./changeMessage";
import { sendMessageOperation } from "./sendMessage";

export const chatOperations: OutboxOperation[] = [sendMessageOperation, changeMessageOperation];
