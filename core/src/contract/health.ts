import { declareResponse, defineRoute } from "./route";

export const healthRoutes = {
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Liveness: the process answers requests.",
    open: true,
    response: declareResponse<{ status: "ok" }>(),
  }),
};
