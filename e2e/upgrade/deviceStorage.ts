// Playwright's own storage state leaves out the Blobs in IndexedDB, which hold the outbox's files.
import type { Page } from "@playwright/test";

export function readDeviceStorage(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = [];
    for (const { name: databaseName } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(databaseName));
      const [storeName] = database.objectStoreNames;
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, blobs] = await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]);
      for (const [index, blob] of blobs.entries()) {
        const base64 = btoa(String.fromCharCode(...new Uint8Array(await blob.arrayBuffer())));
        files.push({ databaseName, storeName, key: keys[index], type: blob.type, base64 });
      }
    }
    // The query cache is not a stored format: any version may discard it.
    return { files, items: Object.entries(localStorage).filter(([key]) => !key.endsWith(":cache")) };
  });
}

export function writeDeviceStorage(page: Page, deviceStorage) {
  return page.evaluate(async ({ files, items }) => {
    for (const [key, value] of items) localStorage.setItem(key, value);
    for (const { databaseName, storeName, key, type, base64 } of files) {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () => request.result.createObjectStore(storeName);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction(storeName, "readwrite");
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      transaction.objectStore(storeName).put(new Blob([bytes], { type }), key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    }
  }, deviceStorage);
}
