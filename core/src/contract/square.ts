export const squareRoutes = {};

export type SquareServerFrame = never;
