// Expo installs its chunk loader on import.
import "expo";

declare global {
  /** Metro calls this for each `import()` of a chunk: see React Native's RFC 0605, "Lazy Bundling". */
  var __loadBundleAsync: (chunkPath: string) => Promise<void>;
}

/**
 * Expo puts every module that two web chunks import into one shared chunk, and expects the page to load it. Home needs
 * none of those modules, so web/finishExport.mjs replaces that script tag with a meta tag, and the first `import()`
 * loads the chunk. Expo's loader fetches each path once, and again only after a failure.
 */
export function loadSharedChunkOnDemand(): void {
  const loadChunk = globalThis.__loadBundleAsync;
  const { content: sharedChunkPath } = document.querySelector("meta[name=shared-chunk]") as HTMLMetaElement;
  globalThis.__loadBundleAsync = async (chunkPath) => {
    // Not in parallel: once a chunk has loaded, a second `import()` evaluates it without calling this function.
    await loadChunk(sharedChunkPath);
    await loadChunk(chunkPath);
  };
}
