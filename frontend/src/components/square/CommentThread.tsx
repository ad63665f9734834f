import type { Memory } from "@moonthread/core/base";
import type { ReactElement, ReactNode } from "react";

import { ScrollBody } from "@/components/ui/ScrollBody";

import { CommentList } from "./CommentList";

/** The body of a memory's screen: `header`, then the comments and their composer while the memory is public. */
export function CommentThread({ memory, header }: { memory: Memory; header: ReactElement }): ReactNode {
  return memory.canComment ? <CommentList memory={memory} header={header} /> : <ScrollBody>{header}</ScrollBody>;
}
