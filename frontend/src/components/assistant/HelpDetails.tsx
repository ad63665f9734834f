import type { HelpNotice } from "@moonthread/core/base";
import ExternalLink from "lucide-react-native/icons/external-link";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { Typography } from "@/components/ui/Typography";
import { showErrorToast } from "@/services/toasts";

function openLink(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}

export function HelpDetails({ notice }: { notice: HelpNotice }): ReactNode {
  const { name, phone, url } = notice.helpline;
  return (
    <>
      <Typography selectable>{notice.text}</Typography>
      {phone && (
        <Button
          label={`Call ${name}: ${phone}`}
          icon={Phone}
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, "")}`)}
        />
      )}
      {url && (
        <Button
          label={name}
          icon={ExternalLink}
          variant={phone ? "outlined" : "filled"}
          onPress={() => openLink(url)}
        />
      )}
    </>
  );
}
