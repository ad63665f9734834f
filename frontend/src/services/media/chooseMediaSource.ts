import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";

import { chooseOption } from "@/services/dialogs";

import type { ImportRequest, PickRequest } from "./picking/PickedAsset";

/** Offers the library and the camera, and resolves to the request for `pickMedia`. Undefined when dismissed. */
export function chooseMediaSource(title: string, request: ImportRequest): Promise<PickRequest | undefined> {
  const cameraRequest: PickRequest = { ...request, source: "camera" };
  const allowsVideo = request.kinds.includes("video");
  return chooseOption<PickRequest>(title, [
    { value: { ...request, source: "library" }, title: "Choose from library", icon: Images },
    { value: { ...cameraRequest, kinds: ["image"] }, title: "Take a photo", icon: Camera },
    allowsVideo && { value: { ...cameraRequest, kinds: ["video"] }, title: "Record a video", icon: Video },
  ]);
}
