import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { KeyboardAvoidingView } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { usePeopleSearch } from "@/hooks/square/usePeopleSearch";
import { spacing } from "@/theme/tokens";

import { PeopleList } from "./PeopleList";

export function PeopleSearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState("");
  const people = usePeopleSearch(searchText);
  const emptyText =
    searchText.trim() === ""
      ? { title: "Who are you looking for?", message: "Type any part of a nickname, in any language." }
      : { title: "No one by that name", message: "Check the spelling, or try just a part of the nickname." };
  return (
    <Screen header={<ScreenHeader title="Find people" />}>
      <View style={styles.field}>
        <SearchField label="Search by nickname" value={searchText} onChangeText={setSearchText} autoFocus />
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <PeopleList people={people} empty={<EmptyState icon={UserRoundSearch} {...emptyText} />} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  results: { flex: 1 },
});
