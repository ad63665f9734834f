import { MAX_CHARACTERS, VISIBILITIES, type Memory, type Visibility } from "@moonthread/core/base";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AudienceSelector } from "@/components/audience/AudienceSelector";
import { DropOverlay } from "@/components/media/DropOverlay";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { NoticeBox } from "@/components/ui/NoticeBox";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TextField } from "@/components/ui/TextField";
import { Typography } from "@/components/ui/Typography";
import { useMemoryEditor } from "@/hooks/memories/useMemoryEditor";
import { useMemoryMediaInput } from "@/hooks/memories/useMemoryMediaInput";
import { useSubmission } from "@/hooks/useSubmission";
import { chooseOption } from "@/services/dialogs";
import { summarizeContent } from "@/services/memories/MemoryDraft";
import { timelineScrollTarget } from "@/services/memories/timelineRows";
import { radius, spacing } from "@/theme/tokens";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack, navigateToTab } from "@/utils/navigation";

import { EditorMediaGrid } from "./EditorMediaGrid";
import { MemoryDatePicker } from "./MemoryDatePicker";

const SAVE_LABELS: Record<Visibility, string> = {
  private: "Save just for me",
  partner: "Save for the two of us",
  public: "Save for everyone",
};

export function MemoryEditor({ draftId, memory }: { draftId: string; memory?: Memory }): ReactNode {
  const editor = useMemoryEditor(draftId, memory);
  const { content, changeContent } = editor;
  const mediaInput = useMemoryMediaInput(content.media, editor.appendFiles);

  const saving = useSubmission(async () => {
    const savedRow = await editor.saveMemory();
    if (!savedRow) return;
    playSuccessHaptic();
    timelineScrollTarget.setValue(savedRow);
    navigateToTab("/");
  });

  async function closeEditor(): Promise<void> {
    const choice = editor.hasDraft
      ? await chooseOption("Finish this later?", [
          {
            value: "keep",
            title: "Keep as a draft",
            detail: "It waits on Home, for your eyes only.",
            icon: NotebookPen,
          },
          { value: "discard", title: memory ? "Discard changes" : "Discard", icon: Trash, destructive: true },
        ])
      : "discard";
    if (choice) navigateBack();
    if (choice === "discard") editor.discardDraft();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={memory ? "Edit memory" : "New memory"} leading="close" onLeadingPress={closeEditor} />
      }
    >
      <ScrollBody contentContainerStyle={styles.body}>
        {memory && editor.isStale && (
          <NoticeBox
            icon={CircleAlert}
            title="This memory changed while you were editing"
            message="Your draft is below. The saved memory now reads:"
          >
            <Card style={styles.savedText}>
              <Typography variant="small" selectable>
                {summarizeContent(memory)}
              </Typography>
            </Card>
          </NoticeBox>
        )}
        {editor.wasMadePrivate && (
          <NoticeBox
            icon={Lock}
            title="This draft is now private"
            message="The pairing that you wrote it for has ended."
          />
        )}
        <MemoryDatePicker {...content} error={editor.dateError} onChange={(date) => changeContent({ date })} />
        <TextField
          label="Your memory"
          hidesLabel
          placeholder="What do you want to remember?"
          multiline
          value={content.text}
          onChangeText={(text) => changeContent({ text })}
          maxCharacters={MAX_CHARACTERS.memory}
          error={editor.textError}
          style={styles.text}
        />
        <EditorMediaGrid
          media={content.media}
          onChange={(media) => changeContent({ media })}
          onAdd={mediaInput.addMedia}
          isImporting={mediaInput.isImporting}
        />
        <AudienceSelector
          options={VISIBILITIES}
          value={content.visibility}
          onChange={(visibility) => changeContent({ visibility })}
        />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={SAVE_LABELS[content.visibility]}
          disabled={!editor.canSave || mediaInput.isImporting}
          onPress={saving.submit}
        />
      </ScreenFooter>
      <DropOverlay visible={mediaInput.isDragging} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: 0 },
  savedText: { padding: spacing.md, borderRadius: radius.small },
  text: { minHeight: 172 },
});
