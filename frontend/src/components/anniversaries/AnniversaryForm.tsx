import { MAX_CALENDAR_YEAR, MAX_CHARACTERS, solarCalendar } from "@moonthread/core/base";
import { ANNIVERSARY_VISIBILITIES } from "@moonthread/core/contract";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { AudienceSelector } from "@/components/audience/AudienceSelector";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { ListGroup } from "@/components/ui/ListGroup";
import { NoticeBox } from "@/components/ui/NoticeBox";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useAnniversaryForm } from "@/hooks/anniversaries/useAnniversaryForm";
import { convertDate } from "@/services/anniversaries/anniversaryEditing";
import type { AnniversarySnapshot } from "@/services/anniversaries/AnniversaryWrite";
import { spacing } from "@/theme/tokens";
import { navigateBack } from "@/utils/navigation";

import { DatePreview } from "./DatePreview";
import { LunarDateField } from "./LunarDateField";
import { PresetChips } from "./PresetChips";
import { ReminderFields } from "./ReminderFields";

const CALENDAR_OPTIONS = [
  { value: "solar", label: "Solar" },
  { value: "lunar", label: "Lunar" },
] as const;

/** Edits `original`, or without it creates an anniversary. */
export function AnniversaryForm({ original }: { original?: AnniversarySnapshot }): ReactNode {
  const { values, errors, restoredDraft, changeValues, discardDraft, submit } = useAnniversaryForm(original);
  const titleRef = useRef<TextInput>(null);

  function handleSave(): void {
    if (submit()) navigateBack("/anniversaries");
    // Focusing scrolls to the top of the form, where both errors are.
    else titleRef.current?.focus();
  }

  return (
    <>
      <ScrollBody>
        {restoredDraft && (
          <NoticeBox
            icon={Pencil}
            title="Your unsaved draft"
            message={
              restoredDraft.isStale ? "This changed on another device. Check your edit, then save again." : undefined
            }
          >
            <Button label="Discard draft" variant="outlined" compact onPress={discardDraft} />
          </NoticeBox>
        )}
        <View style={styles.titleFields}>
          <TextField
            ref={titleRef}
            label="Title"
            placeholder="What's the day?"
            value={values.title}
            onChangeText={(title) => changeValues({ title })}
            maxCharacters={MAX_CHARACTERS.anniversaryTitle}
            error={errors.title}
            returnKeyType="done"
          />
          {!original && <PresetChips onSelect={changeValues} />}
        </View>
        <View style={styles.dateFields}>
          <SegmentedControl
            label="Calendar"
            options={CALENDAR_OPTIONS}
            value={values.calendar}
            onChange={(calendar) => changeValues(convertDate(values, calendar))}
          />
          {values.calendar === "lunar" ? (
            <LunarDateField value={values} onChange={changeValues} error={errors.date} />
          ) : (
            <DateField
              label="Date"
              value={solarCalendar.convertToSolar(values)}
              maxDate={`${MAX_CALENDAR_YEAR}-12-31`}
              onChange={(date) => changeValues(solarCalendar.convertFromSolar(date))}
              error={errors.date}
            />
          )}
          {!errors.date && <DatePreview rule={values} />}
          <ListGroup>
            <SwitchRow
              icon={Repeat}
              title="Repeat yearly"
              value={values.repeatYearly}
              onChange={(repeatYearly) => changeValues({ repeatYearly })}
            />
          </ListGroup>
        </View>
        <AudienceSelector
          options={ANNIVERSARY_VISIBILITIES}
          value={values.visibility}
          onChange={(visibility) => changeValues({ visibility })}
        />
        <ReminderFields value={values} onChange={changeValues} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={values.visibility === "partner" ? "Save for the two of us" : "Save just for me"}
          onPress={handleSave}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  titleFields: { gap: spacing.sm },
  dateFields: { gap: spacing.md },
});
