import { expect, test } from "vitest";

import { api } from "../src/contract/api";

test("endpoints.ts lists the method and path of every route", async () => {
  const entries = Object.entries(api).map(
    ([name, { method, path }]) => `  ${name}: { method: "${method}", path: "${path}" },`,
  );
  const source = `// Generated from api.ts by \`npm run endpoints\`.
import type { api } from "./api";
import type { Endpoint } from "./route";

/** The routes without their schemas, which the app would otherwise load and build at every start. */
export const endpoints: { [Name in keyof typeof api]: Endpoint<(typeof api)[Name]> } = {
${entries.join("\n")}
};
`;
  await expect(source).toMatchFileSnapshot("../src/contract/endpoints.ts");
});
