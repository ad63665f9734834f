// Runs after `expo export`: writes the service worker, and a Brotli and a gzip copy of each script and font.
import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist");
const COMPRESSIBLE_PATH_PATTERN = /\.(js|css|ttf)$/;
/** Higher qualities take ten times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function listFilePaths() {
  const entries = await readdir(OUTPUT_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${relative(OUTPUT_DIRECTORY, join(entry.parentPath, entry.name)).replaceAll(sep, "/")}`)
    .sort();
}

async function writeServiceWorker(filePaths) {
  // Scripts and assets have their content's hash in their path; the page does not.
  const page = await readFile(join(OUTPUT_DIRECTORY, "index.html"), "utf8");
  const cacheName = `moonthread-${hash("sha256", page + filePaths.join())}`;
  const source = await readFile(join(import.meta.dirname, "serviceWorker.js"), "utf8");
  const header = `const CACHE_NAME = "${cacheName}";\nconst FILE_PATHS = ${JSON.stringify(filePaths)};\n`;
  await writeFile(join(OUTPUT_DIRECTORY, "service-worker.js"), header + source);
}

async function writeCompressedCopies(filePath) {
  const absolutePath = join(OUTPUT_DIRECTORY, filePath);
  const content = await readFile(absolutePath);
  await writeFile(`${absolutePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${absolutePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

const filePaths = await listFilePaths();
await writeServiceWorker(filePaths);
await Promise.all(filePaths.filter((path) => COMPRESSIBLE_PATH_PATTERN.test(path)).map(writeCompressedCopies));
