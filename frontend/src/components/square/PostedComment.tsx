import type { Comment } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { TimeAgo } from "@/components/ui/TimeAgo";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { openCommentMenu } from "@/services/square/commentMenu";

import { CommentAction } from "./CommentAction";
import { CommentBubble } from "./CommentBubble";

interface Props {
  comment: Comment;
  isByMemoryAuthor: boolean;
  onReply(comment: Comment): void;
}

export function PostedComment({ comment, isByMemoryAuthor, onReply }: Props): ReactNode {
  const account = useAccount();
  const { author, text, parentId, createdAt } = comment;
  return (
    <CommentBubble author={author} text={text} isReply={parentId !== null} isByMemoryAuthor={isByMemoryAuthor}>
      <Typography variant="caption" color="textQuiet">
        <TimeAgo instant={createdAt} />
      </Typography>
      <CommentAction
        label="Reply"
        accessibilityLabel={`Reply to ${author.nickname}`}
        onPress={() => onReply(comment)}
      />
      <CommentAction
        label="More"
        accessibilityLabel={`More about ${author.nickname}'s comment`}
        onPress={() => void openCommentMenu(account, comment)}
      />
    </CommentBubble>
  );
}
