/** Runs in the page. Writes to the browser app's `SecretStore`, ahead of any read that the app starts later. */
export function storeSecret([key, value]) {
  return new Promise((resolve) => {
    const request = indexedDB.open('hivelog_secrets');
    request.onupgradeneeded = () => request.result.createObjectStore('secrets');
    request.onsuccess = () => {
      const transaction = request.result.transaction('secrets', 'readwrite');
      transaction.objectStore('secrets').put(value, key);
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}
