import { api, ApiError } from "@moonthread/core";
import { prometheusContentType } from "prom-client";

import type { Feature } from "../FeatureRegistry";
import { createMetricsRenderer } from "./metrics";
import { buildOpenApiDocument } from "./openApi";

export const registerOperations: Feature = (registry, context) => {
  registry.addRoute(api.getHealth, () => ({ status: "ok" as const }));

  registry.addRoute(api.getReadiness, async () => {
    await context.pool.query("SELECT 1").catch(() => {
      throw new ApiError("unavailable", "The database is unreachable.");
    });
    return { status: "ok" as const };
  });

  const renderMetrics = createMetricsRenderer(context, registry.app);
  registry.addRoute(api.getMetrics, async ({ request, reply }) => {
    const metrics = await renderMetrics(request.headers.authorization);
    await reply.type(prometheusContentType).send(metrics);
  });

  let openApiDocument: object | undefined;
  registry.addRoute(
    api.getOpenApiDocument,
    () => (openApiDocument ??= buildOpenApiDocument(context.settings.publicUrl)),
  );
};
