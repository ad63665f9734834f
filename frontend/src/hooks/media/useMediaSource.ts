import { useEffect, useEffectEvent, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { getMediaKey, isLocalFile, type DisplayMedia, type LocalFile } from "@/services/media/LocalFile";
import { getCacheKey, getStableUrl, renewLink, type DisplayVariant } from "@/services/media/mediaLinks";
import { getRecyclingKey } from "@/services/media/upload/uploadedFiles";
import { subscribeToClock } from "@/utils/clock";

import { useLocalFileUri } from "./useLocalFileUri";

/** "unreachable": no new link could be had. "undecodable": the file is there, and this device cannot show it. */
export type MediaFailure = "unreachable" | "undecodable";
type LoadStatus = "initial" | "renewing" | "renewed" | MediaFailure;

export interface MediaSource {
  /** Undefined while there is nothing to load. */
  uri: string | undefined;
  cacheKey: string;
  recyclingKey: string;
  failure: MediaFailure | undefined;
  /** Call when `uri` fails to load. The first failure requests a new link; the second is final. */
  handleError(): void;
  retryLoad(): void;
}

function getLocalName(file: LocalFile, variant: DisplayVariant): string | undefined {
  return file.kind === "video" && variant !== "view" ? file.posterName : file.name;
}

export function useMediaSource(media: DisplayMedia, variant: DisplayVariant): MediaSource {
  const account = useAccount();
  const cacheKey = getCacheKey(getMediaKey(media), variant);
  const localUri = useLocalFileUri(isLocalFile(media) ? getLocalName(media, variant) : undefined);
  // The state names its file, because a list recycles a row for another.
  const [state, setState] = useState<{ cacheKey: string; status: LoadStatus }>();
  const status = state?.cacheKey === cacheKey ? state.status : "initial";

  function retryLoad(): void {
    if (isLocalFile(media)) return setState({ cacheKey, status: "initial" });
    setState({ cacheKey, status: "renewing" });
    const finishRenewal = (nextStatus: LoadStatus): void =>
      setState((current) => (current?.cacheKey === cacheKey ? { cacheKey, status: nextStatus } : current));
    renewLink(account, media, variant).then(
      () => finishRenewal("renewed"),
      () => finishRenewal("unreachable"),
    );
  }

  function handleError(): void {
    if (isLocalFile(media) || status === "renewed") setState({ cacheKey, status: "undecodable" });
    else if (status === "initial") retryLoad();
  }

  const failure = status === "unreachable" || status === "undecodable" ? status : undefined;
  const retryAutomatically = useEffectEvent(retryLoad);
  useEffect(() => {
    if (failure) return account.socket.onFrame("ready", () => retryAutomatically());
  }, [account, failure]);
  // A request can be dropped while the socket stays connected.
  useEffect(() => {
    if (failure === "unreachable") return subscribeToClock(() => retryAutomatically());
  }, [failure]);

  const uri = isLocalFile(media) ? localUri : getStableUrl(media, variant);
  return {
    uri: failure || status === "renewing" ? undefined : uri,
    cacheKey,
    recyclingKey: getRecyclingKey(media),
    failure,
    handleError,
    retryLoad,
  };
}
