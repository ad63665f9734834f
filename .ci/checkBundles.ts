// Fails when a source map under the given directories lists a module from dev/ or from a test directory.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const NON_PRODUCT_PATTERN = /(^|\/)(dev|e2e|bench|test)\//;

function listSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".map"))
    .flatMap((path) => (JSON.parse(readFileSync(join(directory, path), "utf8")) as { sources: string[] }).sources)
    .filter((source) => !source.includes("node_modules/"));
}

for (const directory of process.argv.slice(2)) {
  const sources = listSources(directory);
  if (sources.length === 0) throw new Error(`${directory} has no source map with project modules`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCT_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${directory} bundles non-product code: ${forbiddenSources.join(", ")}`);
  console.log(`${directory}: ${sources.length} project modules, none from dev/ or tests`);
}
