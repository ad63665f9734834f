import type { LegendListRef } from "@legendapp/list/react-native";
import type { Comment, Memory } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { KeyboardAvoidingView } from "@/components/ui/keyboard";
import { PagedList } from "@/components/ui/PagedList";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { Typography } from "@/components/ui/Typography";
import { startReply } from "@/hooks/square/useCommentDraft";
import { useCommentRows } from "@/hooks/square/useCommentRows";
import { useAccount } from "@/hooks/useAccount";
import type { CommentRow } from "@/services/square/commentRows";

import { CommentComposer } from "./CommentComposer";
import { CommentInputContext } from "./CommentInputContext";
import { PostedComment } from "./PostedComment";
import { UnsentComment } from "./UnsentComment";

export function CommentList({ memory, header }: { memory: Memory; header: ReactElement }): ReactNode {
  const account = useAccount();
  const { rows, query } = useCommentRows(memory);
  const listRef = useRef<LegendListRef>(null);
  const inputRef = useRef<TextInput>(null);

  // The list scrolls once to the comment that a notification names, and to each comment that the user sends.
  const { commentId } = useLocalSearchParams<{ commentId?: string }>();
  const [targetId, setTargetId] = useState(commentId);
  const reachedTargetId = useRef<string>(undefined);
  const targetIndex = rows.findIndex(
    (row) => row.key === targetId || ("comment" in row && row.comment.id === targetId),
  );
  useEffect(() => {
    if (targetIndex < 0 || reachedTargetId.current === targetId) return;
    reachedTargetId.current = targetId;
    void listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 });
  }, [targetId, targetIndex]);

  function handleReply(comment: Comment): void {
    startReply(account, comment);
    inputRef.current?.focus();
  }

  function renderRow(row: CommentRow): ReactNode {
    if ("entry" in row) return <UnsentComment entry={row.entry} isReply={row.isReply} />;
    return (
      <PostedComment
        comment={row.comment}
        isByMemoryAuthor={row.comment.authorId === memory.authorId}
        onReply={handleReply}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <PagedList
        ref={listRef}
        query={query}
        rows={rows}
        getRowKey={(row) => row.key}
        renderRow={renderRow}
        rowGap={0}
        estimatedItemSize={110}
        header={
          <>
            <CommentInputContext value={inputRef}>{header}</CommentInputContext>
            <SectionHeader title="Comments" />
          </>
        }
        empty={<Typography color="textSecond">No comments yet. Be the first to say something kind.</Typography>}
        skeleton={<Skeleton blockCount={2} blockHeight={64} />}
      />
      <CommentComposer memory={memory} inputRef={inputRef} onSend={setTargetId} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
