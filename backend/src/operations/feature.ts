import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";

export const registerOperations: Feature = (registry) => {
  registry.addRoute(api.getHealth, () => ({ status: "ok" as const }));
};
