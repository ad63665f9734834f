export const assistantRoutes = {};

export type AssistantServerFrame = never;
