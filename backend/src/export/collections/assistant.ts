import { getDateInZone, type AssistantMode, type AssistantTurn, type CalendarDate } from "@moonthread/core";

import { selectOwnAiConversations, selectOwnAiMessages } from "../../access/assistant";
import type { Collection } from "../Collection";
import type { ExportScope } from "../ExportScope";
import { buildDirectoryName } from "../fileNames";
import { renderBubble, renderGroups, renderUserText } from "../keepsake/fragments";
import { buildHtml, type Html } from "../keepsake/html";

interface ExportedConversation {
  id: string;
  title: string;
  mode: AssistantMode;
  roleName: string | null;
  createdAt: Date;
}

interface ExportedTurn {
  id: string;
  seq: number;
  role: AssistantTurn["role"];
  text: string;
  createdAt: Date;
}

function createConversationCollection(
  scope: ExportScope,
  conversation: ExportedConversation,
  index: number,
): Collection<ExportedTurn> {
  const getDate = (turn: ExportedTurn): CalendarDate => getDateInZone(turn.createdAt, scope.timeZone);

  function renderTurn({ role, text }: ExportedTurn): Html {
    const isOwn = role === "user";
    return renderBubble({ isOwn, sender: isOwn ? scope.nickname : "Assistant", content: renderUserText(text) });
  }

  return {
    section: "assistant",
    directory: `assistant/${buildDirectoryName(index, conversation.mode)}`,
    title: conversation.title,
    metadata: conversation,
    pageSize: 200,
    loadItems: (previous, limit) =>
      selectOwnAiMessages(scope.context.database, scope.session.userId)
        .select(["id", "seq", "role", "text", "created_at as createdAt"])
        .where("conversation_id", "=", conversation.id)
        .where("created_at", "<=", scope.startedAt)
        .where("seq", ">", previous?.seq ?? 0)
        .orderBy("seq")
        .limit(limit)
        .execute(),
    getDate,
    renderItems: (turns) => renderGroups(turns, "day", getDate, (group) => buildHtml`${group.map(renderTurn)}`),
  };
}

export async function listAssistantCollections(scope: ExportScope): Promise<Collection[]> {
  const conversations = await selectOwnAiConversations(scope.context.database, scope.session.userId)
    .select(["id", "title", "mode", "role_name as roleName", "created_at as createdAt"])
    .orderBy("created_at")
    .execute();
  return conversations.map((conversation, index) => createConversationCollection(scope, conversation, index));
}
