/** Pen colours by name. Each is legible on the skin. */
export const PEN_COLORS = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  green: '#30D158',
  blue: '#2E9BFF',
  white: '#FFFFFF',
  black: '#16161A',
};
