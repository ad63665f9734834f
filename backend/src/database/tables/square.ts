export type SquareTables = Record<never, never>;
