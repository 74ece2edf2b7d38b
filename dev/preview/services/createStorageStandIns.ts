import { createStore, del, get, set } from 'idb-keyval';
import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import type { Device } from '../device';

export function createStorageStandIns(
  device: Device,
): Pick<AppServices, 'keyValueStorage' | 'documents'> {
  const documentStore = createStore('northstep-preview', 'documents');

  function assertWritable(key: string): void {
    if (device.getState().isStorageFull) {
      throw new Error(`Simulated write failure: isStorageFull=true key=${key}`);
    }
  }

  return {
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      async setItem(key, value) {
        assertWritable(key);
        localStorage.setItem(key, value);
      },
      removeItem: async key => localStorage.removeItem(key),
    },
    documents: {
      async writeBase64(relativePath, base64) {
        assertWritable(relativePath);
        await set(relativePath, base64, documentStore);
      },
      async readBase64(relativePath) {
        const base64 = await get<string>(relativePath, documentStore);
        if (base64 === undefined) {
          throw new Error(`No such document: relativePath=${relativePath}`);
        }
        return base64;
      },
      deleteFile: relativePath => del(relativePath, documentStore),
    },
  };
}
