export type AlbumTables = Record<never, never>;
