import { registerAccount } from "./account/feature";
import { registerAlbums } from "./albums/feature";
import { registerAnniversaries } from "./anniversaries/feature";
import { registerAssistant } from "./assistant/feature";
import { registerAuth } from "./auth/feature";
import { registerSocialSignIn } from "./auth/social/feature";
import { registerChat } from "./chat/feature";
import { registerMedia } from "./media/feature";
import { registerMemories } from "./memories/feature";
import { registerNotifications } from "./notifications/feature";
import { registerOperations } from "./operations/feature";
import { registerPairing } from "./pairing/feature";
import { registerSquare } from "./square/feature";
import { registerUsers } from "./users/feature";
import type { Feature } from "./FeatureRegistry";

export const features: Feature[] = [
  // First, so that its request hooks apply to plugins that later features register.
  registerOperations,
  registerAccount,
  registerAlbums,
  registerAnniversaries,
  registerAssistant,
  registerAuth,
  registerChat,
  registerMedia,
  registerMemories,
  registerNotifications,
  registerPairing,
  registerSocialSignIn,
  registerSquare,
  registerUsers,
];
