// Runs after `expo export`: finishes the page, and writes the service worker and compressed copies of files.
import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist");
const PAGE_PATH = join(OUTPUT_DIRECTORY, "index.html");
const SHARED_CHUNK_TAG_PATTERN = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
const HOME_FONT_PATH_PATTERN = /\/(DMSans|Fraunces)_[^/]*\.ttf$/;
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

/** Preloads Home's fonts, and leaves the loading of the shared chunk to `src/sharedChunk.ts`. */
async function rewritePage(filePaths) {
  const fontTags = filePaths
    .filter((path) => HOME_FONT_PATH_PATTERN.test(path))
    .map((path) => `<link rel="preload" as="font" href="${path}" crossorigin>`);
  const page = await readFile(PAGE_PATH, "utf8");
  const [sharedChunkTag, sharedChunkPath] = SHARED_CHUNK_TAG_PATTERN.exec(page);
  const headTags = [...fontTags, `<meta name="shared-chunk" content="${sharedChunkPath}">`];
  await writeFile(PAGE_PATH, page.replace(sharedChunkTag, "").replace("</head>", `${headTags.join("")}</head>`));
}

async function writeServiceWorker(filePaths) {
  // Scripts and assets have their content's hash in their path; the page does not.
  const page = await readFile(PAGE_PATH, "utf8");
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
await rewritePage(filePaths);
await writeServiceWorker(filePaths);
await Promise.all(filePaths.filter((path) => COMPRESSIBLE_PATH_PATTERN.test(path)).map(writeCompressedCopies));
