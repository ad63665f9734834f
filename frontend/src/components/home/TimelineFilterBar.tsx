import { VISIBILITIES } from "@moonthread/core/base";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import type { TimelineFilter } from "@/services/memories/memoryKeys";
import { spacing } from "@/theme/tokens";

interface Props {
  filter: TimelineFilter;
  /** Receives undefined when the search is closed. */
  onChange(filter: TimelineFilter | undefined): void;
  onStartSelection(): void;
}

export function TimelineFilterBar({ filter, onChange, onStartSelection }: Props): ReactNode {
  return (
    <View>
      <View style={styles.searchRow}>
        <IconButton icon={ChevronLeft} label="Close search" color="textMain" onPress={() => onChange(undefined)} />
        <View style={styles.field}>
          <SearchField
            label="Search memories"
            autoFocus
            value={filter.query ?? ""}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        <IconButton icon={ListChecks} label="Select memories" onPress={onStartSelection} />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Audience" style={styles.chips}>
          <Chip label="All" selected={!filter.visibility} onPress={() => onChange({ query: filter.query })} />
          {VISIBILITIES.map((visibility) => (
            <Chip
              key={visibility}
              {...AUDIENCES[visibility]}
              selected={filter.visibility === visibility}
              onPress={() => onChange({ ...filter, visibility })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
  chips: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.page },
});
