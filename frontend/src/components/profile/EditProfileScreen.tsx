import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Typography } from "@/components/ui/Typography";
import { showToast } from "@/services/toasts";
import { navigateBack } from "@/utils/navigation";

import { ProfileForm } from "./ProfileForm";

function handleSaved(): void {
  showToast("Profile saved", { tone: "success" });
  navigateBack("/me");
}

export function EditProfileScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Edit profile" />}>
      <ScrollBody>
        <ProfileForm submitLabel="Save" onSaved={handleSaved} />
        <Typography variant="small" color="textSecond" centered>
          Your partner, and people who find you on the Square, see this name and picture.
        </Typography>
      </ScrollBody>
    </Screen>
  );
}
