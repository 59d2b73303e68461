import { sortBy } from 'es-toolkit';
import { clear, createStore, entries, promisifyRequest, set } from 'idb-keyval';

import type { FileDirectory } from '@/adapters/Files';

/** Stores each file in IndexedDB as Blob parts under `[name, offset]`, so that appending never rewrites it. */
export function createBrowserFileDirectory(deviceKey: string): FileDirectory {
  const partStore = createStore(`files:${deviceKey}`, 'parts');
  const blobsByName = new Map<string, Blob>();
  const urlsByName = new Map<string, string>();

  function getBlob(name: string): Blob {
    return blobsByName.get(name) ?? new Blob();
  }

  async function appendPart(name: string, part: Blob): Promise<void> {
    const offset = getBlob(name).size;
    blobsByName.set(name, new Blob([getBlob(name), part]));
    await set([name, offset], part, partStore);
  }

  function releaseBlob(name: string): void {
    blobsByName.delete(name);
    urlsByName.delete(name);
  }

  return {
    async openDirectory() {
      const parts = await entries<[string, number], Blob>(partStore);
      blobsByName.clear();
      for (const [[name], part] of sortBy(parts, [([[, offset]]) => offset])) {
        blobsByName.set(name, new Blob([getBlob(name), part]));
      }
    },
    getUri(name) {
      const url = urlsByName.get(name) ?? URL.createObjectURL(getBlob(name));
      urlsByName.set(name, url);
      return url;
    },
    getFileSize: (name) => getBlob(name).size,
    moveFile: async (sourceUri, name) => appendPart(name, await (await fetch(sourceUri)).blob()),
    async readBytes(name, offset, length) {
      const slice = getBlob(name).slice(offset, offset + length);
      return new Uint8Array(await slice.arrayBuffer());
    },
    appendBytes: (name, bytes) => appendPart(name, new Blob([bytes])),
    async deleteFile(name) {
      releaseBlob(name);
      await partStore('readwrite', (store) =>
        promisifyRequest(store.delete(IDBKeyRange.bound([name, 0], [name, Infinity]))),
      );
    },
    async deleteAllFiles() {
      [...blobsByName.keys()].forEach(releaseBlob);
      await clear(partStore);
    },
  };
}
