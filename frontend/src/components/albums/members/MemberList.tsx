import type { Album } from "@moonthread/core/base";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Sheet } from "@/components/ui/Sheet";
import { Typography } from "@/components/ui/Typography";
import { useAlbumMembers } from "@/hooks/albums/useAlbumQueries";
import { useAccount } from "@/hooks/useAccount";
import { ROLE_LABELS } from "@/services/albums/albumLabels";
import { leaveAlbum } from "@/services/albums/memberActions";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";

import { AddMemberForm } from "./AddMemberForm";
import { MemberRow } from "./MemberRow";
import { UserCard } from "./UserCard";

const AUDIENCE_NOTES = {
  private: "This album is private. Only these people can see it.",
  public: "Everyone can view this album. Only members see this list.",
};

export function MemberList({ album }: { album: Album }): ReactNode {
  const account = useAccount();
  const { items: members, query } = useAlbumMembers(album.id);
  const [isAdding, setIsAdding] = useState(false);

  const header = (
    <ScreenHeader title="Members" subtitle={album.name}>
      {album.canLeave && (
        <Button
          compact
          variant="plain"
          label="Leave"
          onPress={() => void leaveAlbum(account, album).catch(showErrorToast)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        rows={members}
        rowGap={spacing.sm}
        estimatedItemSize={74}
        getRowKey={(member) => member.userId}
        renderRow={(member) => <MemberRow member={member} />}
        header={
          <View style={styles.owner}>
            <Typography variant="small" color="textSecond">
              {AUDIENCE_NOTES[album.visibility]}
            </Typography>
            <UserCard user={album.owner} detail={ROLE_LABELS.owner} />
          </View>
        }
        empty={
          <EmptyState
            icon={UsersRound}
            title="Just you so far"
            message="Guests can view and download. Admins can add their own photos too."
            action={{ label: "Invite someone", onPress: () => setIsAdding(true) }}
          />
        }
      />
      {album.assignableRoles.length > 0 && (
        <>
          {members.length > 0 && (
            <FloatingButton icon={UserRoundPlus} label="Add a member" onPress={() => setIsAdding(true)} />
          )}
          <Sheet title="Add a member" visible={isAdding} onClose={() => setIsAdding(false)}>
            <AddMemberForm album={album} members={members} />
          </Sheet>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  owner: { gap: spacing.lg, marginBottom: spacing.sm },
});
