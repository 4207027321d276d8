const CACHE_NAME = 'mingtang-files';

const getKey = (fileName) => `/files/${fileName}`;

/** Stands in for the device's document directory, with the browser's Cache Storage. */
export const files = {
  async copyFrom(sourceUri, fileName) {
    const cache = await caches.open(CACHE_NAME);
    const blob = await (await fetch(sourceUri)).blob();
    await cache.put(getKey(fileName), new Response(blob));
  },

  async getUri(fileName) {
    const response = await caches.match(getKey(fileName));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async remove(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getKey(fileName));
  },
};
