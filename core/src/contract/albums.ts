export const albumRoutes = {};

export type AlbumServerFrame = never;
