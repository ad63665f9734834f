export const notificationRoutes = {};

export type NotificationServerFrame = never;
