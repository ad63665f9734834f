import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { spacing } from "@/theme/tokens";
import { navigateBack } from "@/utils/navigation";

import { BarredUserList } from "./BarredUserList";
import { ReportQueue } from "./ReportQueue";

type Section = "reports" | "barred";

const SECTION_OPTIONS = [
  { value: "reports", label: "Reports" },
  { value: "barred", label: "Barred" },
] as const;

export function ModerationScreen(): ReactNode {
  const [section, setSection] = useState<Section>("reports");
  return (
    <Screen
      header={
        <ScreenHeader
          title="Moderation"
          subtitle="You only ever see what is public"
          onLeadingPress={() => navigateBack("/me")}
        />
      }
    >
      <View style={styles.sectionSwitch}>
        <SegmentedControl<Section> label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </View>
      {section === "reports" ? <ReportQueue /> : <BarredUserList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionSwitch: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
