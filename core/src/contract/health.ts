import { declareResponse, defineRoute } from "./route";

export const healthRoutes = {
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Liveness: the process answers requests.",
    open: true,
    response: declareResponse<{ status: "ok" }>(),
  }),
  getReadiness: defineRoute({
    method: "GET",
    path: "/ready",
    summary: "Readiness: 503 while the database is unreachable or the process is shutting down.",
    open: true,
    response: declareResponse<{ status: "ok" }>(),
  }),
  getMetrics: defineRoute({
    method: "GET",
    path: "/metrics",
    summary: "Prometheus metrics. 404 unless the bearer token equals the METRICS_TOKEN setting.",
    open: true,
    response: declareResponse(),
  }),
  getOpenApiDocument: defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "This API as an OpenAPI 3.1 document.",
    open: true,
    response: declareResponse<object>(),
  }),
};
