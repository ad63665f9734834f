import type { AppDependencies } from "@/hooks/useAppDependencies";
import type { Cleanup } from "@/utils/cleanup";

import type { Account } from "./account/Account";
import { startAccountSync } from "./account/accountSync";
import { startHourlyRefresh } from "./account/hourlyRefresh";
import { startTabSync } from "./account/tabSync";
import { startTimeZoneSync } from "./account/timeZoneSync";
import { startAlbumSync } from "./albums/albumSync";
import { startAnniversarySync } from "./anniversaries/anniversarySync";
import { startChatSync } from "./chat/chatSync";
import { startExportCleanup } from "./export/exportCleanup";
import { startMediaSync } from "./media/mediaSync";
import { startMemorySync } from "./memories/memorySync";
import { startNotificationSync } from "./notifications/notificationSync";
import { startSquareSync } from "./square/squareSync";

/** Runs from sign-in, before the socket first connects, until its cleanup at the end of the session. */
type AccountService = (account: Account, dependencies: AppDependencies) => Cleanup;

export const accountServices: AccountService[] = [
  startAccountSync,
  startHourlyRefresh,
  startTabSync,
  startTimeZoneSync,
  startAlbumSync,
  startAnniversarySync,
  startChatSync,
  startExportCleanup,
  startMediaSync,
  startMemorySync,
  startNotificationSync,
  startSquareSync,
];
