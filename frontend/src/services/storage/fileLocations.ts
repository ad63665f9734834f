import type { FileLocation } from "@moonthread/core/base";
import type { Href } from "expo-router";

/** The name and the route of the screen on which a file can be deleted. */
export function describeFileLocation(location: FileLocation): { label: string; href: Href } {
  switch (location.type) {
    case "chat":
      return { label: "your chat", href: `/chat?messageId=${location.messageId}` };
    case "closedChat":
      return { label: "a closed chat", href: `/chat/closed/${location.chatId}` };
    case "memory":
      return { label: "a memory", href: `/memories/${location.memoryId}` };
    case "album":
      return { label: `“${location.albumName}”`, href: `/albums/${location.albumId}?itemId=${location.itemId}` };
    case "albumBin":
      return { label: `the bin of “${location.albumName}”`, href: `/albums/${location.albumId}/bin` };
    case "deletedMemories":
      return { label: "a deleted memory", href: "/memories/deleted" };
    case "deletedAlbums":
      return { label: "a deleted album", href: "/albums/deleted" };
  }
}
