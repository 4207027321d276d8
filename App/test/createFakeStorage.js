/** An in-memory AsyncStorage. `items` is the Map behind it. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  };
}
