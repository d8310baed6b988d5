/** An in-memory AsyncStorage. items is its content, which a test can read and change directly. */
export function createMemoryStorage() {
  const items = new Map();

  function writeItem(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`The value of key "${key}" must be a string, but is ${typeof value}`);
    }
    items.set(key, value);
  }

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => writeItem(key, value),
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeItem(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** One app process's access to storage. After close(), calls have no effect and never settle. */
export function openStorageConnection(storage) {
  let isOpen = true;
  const connection = {
    close() {
      isOpen = false;
    },
  };

  const methodNames = Object.keys(storage).filter((name) => typeof storage[name] === 'function');
  for (const name of methodNames) {
    connection[name] = (...values) => (isOpen ? storage[name](...values) : new Promise(() => {}));
  }
  return connection;
}
