export const MEDIA_KINDS = ["image", "video", "audio"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const mediaRoutes = {};

export type MediaServerFrame = never;
