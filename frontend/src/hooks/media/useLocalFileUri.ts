import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { findLocalFileUri } from "@/services/media/localFileStore";

/** Undefined until the lookup ends, and when the file is missing. */
export function useLocalFileUri(name: string | undefined): string | undefined {
  const { userId } = useAccount();
  const [lookup, setLookup] = useState<{ name: string; uri: string | undefined }>();

  useEffect(() => {
    if (!name) return;
    let isCurrent = true;
    void findLocalFileUri(userId, name).then((uri) => {
      if (isCurrent) setLookup({ name, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [userId, name]);

  return lookup?.name === name ? lookup?.uri : undefined;
}
