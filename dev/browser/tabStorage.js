/** The AsyncStorage interface on sessionStorage, which survives a reload and is private to a tab. */
export const tabStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiGet: async (keys) => keys.map((key) => [key, sessionStorage.getItem(key)]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => sessionStorage.setItem(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
