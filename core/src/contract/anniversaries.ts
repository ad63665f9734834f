export const anniversaryRoutes = {};

export type AnniversaryServerFrame = never;
