export const chatRoutes = {};

export type ChatServerFrame = never;

export type ChatClientFrame = never;
