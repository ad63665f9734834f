import { trimText } from "@moonthread/core/base";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SearchField } from "@/components/ui/SearchField";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { spacing } from "@/theme/tokens";

import { JumpToDateSheet } from "./JumpToDateSheet";
import { MessageSearchResults } from "./MessageSearchResults";

export function ChatSearchScreen(): ReactNode {
  const [typedText, setTypedText] = useState("");
  const [isDateSheetVisible, setIsDateSheetVisible] = useState(false);
  const searchText = useDebouncedValue(trimText(typedText));
  return (
    <Screen
      header={
        <ScreenHeader title="Search the chat">
          <IconButton icon={CalendarDays} label="Jump to a date" onPress={() => setIsDateSheetVisible(true)} />
        </ScreenHeader>
      }
    >
      <View style={styles.field}>
        <SearchField label="Search messages" value={typedText} onChangeText={setTypedText} autoFocus />
      </View>
      {searchText === "" ? (
        <ScrollBody>
          <EmptyState
            icon={Search}
            title="Find something you said"
            message="Any part of a word will do, in any language."
            action={{ label: "Or choose a day", onPress: () => setIsDateSheetVisible(true) }}
          />
        </ScrollBody>
      ) : (
        <MessageSearchResults searchText={searchText} />
      )}
      <JumpToDateSheet visible={isDateSheetVisible} onClose={() => setIsDateSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
