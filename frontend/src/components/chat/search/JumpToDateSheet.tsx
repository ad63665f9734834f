import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useToday";
import { navigateToTab } from "@/utils/navigation";

export function JumpToDateSheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(today);

  function showDate(): void {
    onClose();
    navigateToTab(`/chat?date=${date}`);
  }

  return (
    <Sheet title="Jump to a date" visible={visible} onClose={onClose}>
      <DateField label="Day" value={date} onChange={setDate} maxDate={today} />
      <Button label="Show messages" onPress={showDate} />
    </Sheet>
  );
}
