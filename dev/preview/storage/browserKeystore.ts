import type {KeystoreService} from '../../../App/Services/KeystoreService';

const DATABASE_NAME = 'noisedocket-keystore';
const STORE_NAME = 'secrets';

/** Resolves after the commit. localStorage writes late, so a browser crash could leave a database without its key. */
function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open(DATABASE_NAME);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    openRequest.onerror = () => reject(openRequest.error);
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction(STORE_NAME, 'readwrite', {durability: 'strict'});
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      openRequest.result.close();
    };
  });
}

/** A browser has no keystore: these secrets are only as private as the browser profile. */
export const browserKeystore: KeystoreService = {
  getSecret: async name => (await runRequest<string | undefined>(store => store.get(name))) ?? null,
  setSecret: async (name, value) => void (await runRequest(store => store.put(value, name))),
  removeSecret: name => runRequest(store => store.delete(name)),
};

export const clearKeystore = () => runRequest(store => store.clear());
