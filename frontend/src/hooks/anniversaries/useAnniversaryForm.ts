import { anniversaryTitleSchema, anniversaryYearSchema, getValidationMessage } from "@moonthread/core/contract";
import { useState } from "react";

import { useAlertPermission } from "@/hooks/notifications/useAlertPermission";
import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useMe } from "@/hooks/useMe";
import { useToday } from "@/hooks/useToday";
import { getDraftKey, type AnniversaryDraft } from "@/services/anniversaries/anniversaryDrafts";
import { createDefaultValues, saveAnniversary } from "@/services/anniversaries/anniversaryEditing";
import type { AnniversarySnapshot, AnniversaryValues } from "@/services/anniversaries/AnniversaryWrite";

interface AnniversaryFormState {
  values: AnniversaryValues;
  errors: { title?: string; date?: string };
  /** Set while the form holds a draft from an earlier visit. */
  restoredDraft: AnniversaryDraft | undefined;
  changeValues(changes: Partial<AnniversaryValues>): void;
  discardDraft(): void;
  /** Queues the write, and returns false when a field is invalid or the form was already submitted. */
  submit(): boolean;
}

/** The editor's state. Each change goes straight into the draft, so it survives Back and a reload. */
export function useAnniversaryForm(original: AnniversarySnapshot | undefined): AnniversaryFormState {
  const account = useAccount();
  const { coupleId } = useMe();
  const today = useToday();
  const { requestPermission } = useAlertPermission();
  const [storedDraft, setDraft] = useDraft<AnniversaryDraft>(getDraftKey(original?.clientId));
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== undefined);
  const [showsErrors, setShowsErrors] = useState(false);
  // Keeps the fields filled while the screen closes.
  const [submittedValues, setSubmittedValues] = useState<AnniversaryValues>();

  const baseValues = original ?? createDefaultValues(today, coupleId !== null);
  // A draft that was written in another couple, or in none, must not reach the present partner unasked.
  const isFromOtherCouple = storedDraft !== undefined && storedDraft.coupleId !== coupleId;
  const changes = { ...storedDraft?.value.changes, ...(isFromOtherCouple && { visibility: "private" as const }) };
  const draft = storedDraft && { ...storedDraft.value, changes };
  const values = submittedValues ?? { ...baseValues, ...changes };
  const titleError = getValidationMessage(anniversaryTitleSchema, values.title);
  const dateError = getValidationMessage(anniversaryYearSchema, values.year);

  return {
    values,
    errors: { title: showsErrors ? titleError : undefined, date: dateError },
    restoredDraft: isDraftRestored ? draft : undefined,
    changeValues: (newChanges) =>
      setDraft({ version: original?.version, ...draft, changes: { ...changes, ...newChanges } }),
    discardDraft() {
      setDraft(undefined);
      setIsDraftRestored(false);
    },
    submit() {
      setShowsErrors(true);
      if (titleError || dateError || submittedValues) return false;
      saveAnniversary(account, { values, draft, original }, today);
      setSubmittedValues(values);
      setDraft(undefined);
      if (values.remind) requestPermission();
      return true;
    },
  };
}
