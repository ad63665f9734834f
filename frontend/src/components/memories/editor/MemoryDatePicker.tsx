import { addToDate, type CalendarDate } from "@moonthread/core/base";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { DateField } from "@/components/ui/DateField";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useToday";
import type { DisplayMedia } from "@/services/media/LocalFile";
import { spacing } from "@/theme/tokens";
import { convertToCalendarDate } from "@/utils/localDates";

import { formatMemoryDate } from "../formatMemoryDate";

interface Props {
  date: CalendarDate;
  media: DisplayMedia[];
  error: string | undefined;
  onChange(date: CalendarDate): void;
}

export function MemoryDatePicker({ date, media, error, onChange }: Props): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const takenAt = media.find((file) => file.takenAt)?.takenAt;
  const photoDate = takenAt && convertToCalendarDate(new Date(takenAt));

  function chooseDate(chosenDate: CalendarDate): void {
    onChange(chosenDate);
    setIsOpen(false);
  }

  return (
    <Field error={error}>
      <View style={styles.chips}>
        <Chip icon={Calendar} label={formatMemoryDate(date, today)} onPress={() => setIsOpen(true)} />
        {photoDate && photoDate !== date && photoDate <= today && (
          <Chip icon={Camera} label="Use the photo's date" onPress={() => onChange(photoDate)} />
        )}
      </View>
      <Sheet title="When was it?" visible={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.chips}>
          <Chip label="Today" onPress={() => chooseDate(today)} />
          <Chip label="Yesterday" onPress={() => chooseDate(addToDate(today, -1, "days"))} />
        </View>
        <DateField label="Date" value={date} maxDate={today} error={error} onChange={onChange} />
        <Button label="Done" disabled={error !== undefined} onPress={() => setIsOpen(false)} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
