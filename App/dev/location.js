const SLOW_DELAY_MS = 8000;
const SHANGHAI = { longitude: 121.4737 };

// Read at load, because navigation rewrites the address.
const behavior = new URLSearchParams(window.location.search).get('location');

/**
 * Stands in for the device's location, in Shanghai. Open the preview with `?location=` and
 * `slow`, `denied`, `timeout` or `unavailable` to get that behaviour instead.
 */
export const location = {
  async getPosition() {
    if (['denied', 'timeout', 'unavailable'].includes(behavior)) return { errorCode: behavior };
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return SHANGHAI;
  },
};
