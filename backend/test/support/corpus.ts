import { readFileSync } from "node:fs";
import { join } from "node:path";

/** A directory with `calendar/` and `media/` reference data. Tests that need it are skipped when it is unset. */
export const corpusDirectory = process.env.TEST_CORPUS_DIR;

/** Reads a reference CSV as one object per row; none without the corpus. Only its last, descriptive column is quoted. */
export function readCorpusCsv(relativePath: string): Record<string, string>[] {
  if (!corpusDirectory) return [];
  const lines = readFileSync(join(corpusDirectory, relativePath), "utf8").trim().split(/\r?\n/);
  const [header, ...rows] = lines.map((line) => line.split(","));
  return rows.map((row) => Object.fromEntries(header.map((column, index) => [column, row[index]])));
}
