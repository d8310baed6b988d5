/**
 * Adapts storage for Firebase Auth's persistence. At launch, Auth ignores storage that rejects a
 * test write, so full storage would sign the user out and hide their unsynced sessions.
 */
export function createAuthStorage(storage) {
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(() => {}),
    removeItem: (key) => storage.removeItem(key),
  };
}
