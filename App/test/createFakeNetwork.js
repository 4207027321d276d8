/** A network service whose state a test changes with `setOnline(isOnline)`. */
export function createFakeNetwork({ isOnline: isInitiallyOnline = true } = {}) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
