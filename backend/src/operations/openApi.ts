import { api, API_PREFIX, ERROR_STATUS_CODES, type RouteDefinition } from "@moonthread/core";
import { convertSchema } from "@sodaru/yup-to-json-schema";

import manifest from "../../package.json" with { type: "json" };

const ERROR_SCHEMA = {
  type: "object",
  properties: {
    error: {
      type: "object",
      properties: { code: { enum: Object.keys(ERROR_STATUS_CODES) }, message: { type: "string" } },
    },
  },
};

function describeOperation(operationId: string, route: RouteDefinition): object {
  const pathParameters = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string" },
  }));
  const querySchema = route.query && convertSchema(route.query);
  const queryParameters = Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: "query",
    required: querySchema?.required?.includes(name) ?? false,
    schema,
  }));
  return {
    operationId,
    summary: route.summary,
    security: route.open ? [] : undefined,
    parameters: [...pathParameters, ...queryParameters],
    requestBody: route.body && { content: { "application/json": { schema: convertSchema(route.body) } } },
    responses: {
      "2XX": { description: "Success" },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

/** Describes every route and its input. Response types are declared in `core/src/contract`. */
export function buildOpenApiDocument(publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [operationId, route] of Object.entries<RouteDefinition>(api)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(operationId, route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Moonthread", version: manifest.version },
    servers: [{ url: publicUrl + API_PREFIX }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: { Error: { description: "Error", content: { "application/json": { schema: ERROR_SCHEMA } } } },
    },
  };
}
