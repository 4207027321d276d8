/** In code points after trimming. The API imports this file too, so it imports nothing. */
export const MESSAGE_LENGTH_RANGE = { min: 10, max: 2000 };
