import { api, type Profile } from "@moonthread/core/base";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";

import { ProfileAlbums } from "@/components/albums/ProfileAlbums";
import { MemoryCard } from "@/components/memories/MemoryCard";
import { MemorySkeleton } from "@/components/memories/MemorySkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { squareKeys } from "@/services/square/squareKeys";

import { ProfileCard } from "./ProfileCard";

export function ProfileContent({ profile }: { profile: Profile }): ReactNode {
  const { client, userId } = useAccount();
  const { id, nickname } = profile;
  const { items, query } = usePagedQuery({
    queryKey: squareKeys.userMemories(id),
    fetchPage: (cursor, signal) => client.call(api.listUserMemories, { params: { id }, query: { cursor }, signal }),
  });
  const emptyMessage =
    id === userId
      ? "Only the memories you share with everyone appear here."
      : `When ${nickname} shares a memory with everyone, it appears here.`;
  return (
    <PagedList
      query={query}
      rows={items}
      getRowKey={(memory) => memory.id}
      renderRow={(memory) => <MemoryCard memory={memory} showsPublishedTime />}
      estimatedItemSize={360}
      header={
        <>
          <ProfileCard profile={profile} />
          <ProfileAlbums userId={id} />
          <SectionHeader title="Public memories" />
        </>
      }
      empty={<EmptyState icon={Globe} title="Nothing public yet" message={emptyMessage} />}
      skeleton={<MemorySkeleton />}
    />
  );
}
