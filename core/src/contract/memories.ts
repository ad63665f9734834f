export const memoryRoutes = {};

export type MemoryServerFrame = never;
