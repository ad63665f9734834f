export type AnniversaryTables = Record<never, never>;
