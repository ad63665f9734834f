import { accountRoutes } from "./account";
import { albumRoutes } from "./albums";
import { anniversaryRoutes } from "./anniversaries";
import { assistantRoutes } from "./assistant";
import { authRoutes } from "./auth";
import { chatRoutes } from "./chat";
import { deviceRoutes } from "./devices";
import { healthRoutes } from "./health";
import { mediaRoutes } from "./media";
import { memoryRoutes } from "./memories";
import { notificationRoutes } from "./notifications";
import { pairingRoutes } from "./pairing";
import { socialSignInRoutes } from "./socialSignIn";
import { squareRoutes } from "./square";
import { userRoutes } from "./users";

/** Every REST route. Server validation, the app's `endpoints` and the OpenAPI document derive from this table. */
export const api = {
  ...accountRoutes,
  ...albumRoutes,
  ...anniversaryRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...deviceRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...memoryRoutes,
  ...notificationRoutes,
  ...pairingRoutes,
  ...socialSignInRoutes,
  ...squareRoutes,
  ...userRoutes,
};
