import type { Album, AlbumMember, AlbumMemberRole } from "@moonthread/core/base";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { Typography } from "@/components/ui/Typography";
import { usePeopleSearch } from "@/hooks/square/usePeopleSearch";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@/services/albums/albumLabels";
import { spacing } from "@/theme/tokens";

import { CandidateRow } from "./CandidateRow";

export function AddMemberForm({ album, members }: { album: Album; members: AlbumMember[] }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const [role, setRole] = useState<AlbumMemberRole>("guest");
  const { items: people, query } = usePeopleSearch(searchText);
  const roleOptions = album.assignableRoles.map((value) => ({ value, label: ROLE_LABELS[value] }));

  return (
    <>
      <SearchField label="Search by nickname" value={searchText} onChangeText={setSearchText} autoFocus />
      <View style={styles.section}>
        {roleOptions.length > 1 && (
          <SegmentedControl<AlbumMemberRole> label="Add as" options={roleOptions} value={role} onChange={setRole} />
        )}
        <Typography variant="caption" color="textSecond" centered>
          {ROLE_DESCRIPTIONS[role]}
        </Typography>
      </View>
      <View style={[styles.section, styles.results]}>
        {people.map((person) => (
          <CandidateRow
            key={person.id}
            albumId={album.id}
            person={person}
            newRole={role}
            currentRole={
              person.id === album.ownerId ? "owner" : members.find((member) => member.userId === person.id)?.role
            }
          />
        ))}
        {!query.data && <QueryFallback query={query} skeleton={<Skeleton blockHeight={64} />} />}
        {query.data && people.length === 0 && (
          <Typography color="textSecond" centered style={styles.hint}>
            {searchText.trim() ? "No one has that nickname." : "Type a nickname to find someone."}
          </Typography>
        )}
        {query.hasNextPage && <Button variant="plain" label="Show more" onPress={() => void query.fetchNextPage()} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // Keeps the sheet from changing height with every search.
  results: { minHeight: 232 },
  hint: { marginTop: spacing.xxl },
});
