import type { UserSummary } from "@moonthread/core/base";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useLocalFileUri } from "@/hooks/media/useLocalFileUri";
import { useRecoveredMedia } from "@/hooks/media/useRecoveredMedia";
import { useAccount } from "@/hooks/useAccount";
import { chooseOption } from "@/services/dialogs";
import type { LocalFile } from "@/services/media/LocalFile";
import { pickMedia } from "@/services/media/pickMedia";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const AVATAR_SIZE = 112;
const AVATAR_REQUEST = { purpose: "avatar", kinds: ["image"], maxCount: 1 } as const;

interface Props {
  user: UserSummary;
  /** The unsaved change: a new picture, or null for none. Undefined keeps the current one. */
  value: LocalFile | null | undefined;
  onChange(value: LocalFile | null): void;
  disabled: boolean;
}

export function AvatarField({ user, value, onChange, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();
  const localUri = useLocalFileUri(value?.name);
  const shownUser =
    value === undefined ? user : { ...user, avatarKey: value?.name ?? null, avatarUrl: localUri ?? null };
  const hasPicture = shownUser.avatarKey !== null;

  function handleFiles([file]: LocalFile[]): void {
    if (file) onChange(file);
  }
  useRecoveredMedia(AVATAR_REQUEST, handleFiles);

  async function choosePicture(): Promise<void> {
    const choice = await chooseOption("Your picture", [
      { value: "library", title: "Choose a photo", icon: Images },
      { value: "camera", title: "Take a photo", icon: Camera },
      hasPicture && { value: "remove", title: "Remove picture", icon: Trash, destructive: true },
    ]);
    if (choice === "remove") onChange(null);
    else if (choice) handleFiles(await pickMedia(account, { ...AVATAR_REQUEST, source: choice }));
  }

  return (
    <View style={styles.field}>
      <View style={styles.picture}>
        <Avatar user={shownUser} tone="me" size={AVATAR_SIZE} />
        <View style={[styles.badge, { backgroundColor: colors.raised, borderColor: colors.border }]}>
          <Camera size={18} color={colors.textMain} />
        </View>
      </View>
      {/* Covers the picture without containing it, so the initial is no part of the button's name. */}
      <Touchable disabled={disabled} onPress={() => void choosePicture()} feedback="fade" style={styles.button}>
        <Typography variant="smallStrong" color="accent" centered>
          {hasPicture ? "Change picture" : "Add a picture"}
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: "center", alignItems: "center" },
  picture: { position: "absolute" },
  button: { minWidth: AVATAR_SIZE, paddingTop: AVATAR_SIZE + spacing.md, borderRadius: radius.small },
  badge: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
