import type { ServerContext } from "../context";
import type { Topic } from "../realtime/ProcessBus";
import type { Admission } from "./admission";
import { MAX_REPLY_DURATION_MS } from "./dailyLimit";
import { generateReply, STOPPED_BY_USER, type EventSender } from "./generation";

interface StopRequest {
  userId: string;
  /** Defaults to all of the user's conversations. */
  conversationId?: string;
}

interface RunningReply extends Required<StopRequest> {
  controller: AbortController;
  completion: Promise<void>;
}

const STOP_TOPIC: Topic<StopRequest> = { name: "assistant.stop" };

/** Tracks the replies that this process is generating, so that any process can stop them. */
export class ReplyRunner {
  private readonly runningReplies = new Set<RunningReply>();

  constructor(private readonly context: ServerContext) {
    context.bus.subscribe(STOP_TOPIC, (request) => this.stopLocalReplies(request));
  }

  async runReply(admission: Admission, sendEvent: EventSender): Promise<void> {
    const { user_id: userId, id: conversationId } = admission.question.conversation;
    const controller = new AbortController();
    const timeoutTimer = setTimeout(() => controller.abort(), MAX_REPLY_DURATION_MS);
    const completion = generateReply(this.context, admission, controller.signal, sendEvent);
    const reply = { userId, conversationId, controller, completion };
    this.runningReplies.add(reply);
    await completion;
    clearTimeout(timeoutTimer);
    this.runningReplies.delete(reply);
  }

  stopReplies(request: StopRequest): void {
    this.stopLocalReplies(request);
    this.context.bus.publish(STOP_TOPIC, request);
  }

  /** Fails every running reply, at no cost to its user. */
  async abortAllReplies(): Promise<void> {
    const replies = [...this.runningReplies];
    for (const { controller } of replies) controller.abort();
    await Promise.all(replies.map(({ completion }) => completion));
  }

  private stopLocalReplies({ userId, conversationId }: StopRequest): void {
    for (const reply of this.runningReplies) {
      const isInScope = conversationId === undefined || reply.conversationId === conversationId;
      if (reply.userId === userId && isInScope) reply.controller.abort(STOPPED_BY_USER);
    }
  }
}
