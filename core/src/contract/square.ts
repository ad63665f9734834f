import { engagementRoutes, type EngagementServerFrame } from "./engagement";
import { moderationRoutes } from "./moderation";
import { peopleRoutes, type PeopleServerFrame } from "./people";

export * from "./engagement";
export * from "./moderation";
export * from "./people";

export const squareRoutes = { ...engagementRoutes, ...moderationRoutes, ...peopleRoutes };

export type SquareServerFrame = EngagementServerFrame | PeopleServerFrame;
