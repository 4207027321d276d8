/** Returns one line. A refused connection to a dual-stack host has a code but an empty message. */
export function describeError(error) {
  return error.message || error.code;
}
