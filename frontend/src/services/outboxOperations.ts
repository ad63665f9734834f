import type { OutboxOperation } from "./account/Account";
import { albumOperations } from "./albums/operations";
import { anniversaryOperations } from "./anniversaries/operations";
import { chatOperations } from "./chat/operations";
import { memoryOperations } from "./memories/operations";
import { squareOperations } from "./square/operations";

export const outboxOperations: OutboxOperation[] = [
  ...albumOperations,
  ...anniversaryOperations,
  ...chatOperations,
  ...memoryOperations,
  ...squareOperations,
];
