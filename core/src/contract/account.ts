export const accountRoutes = {};

export type AccountServerFrame = never;
