/** Returns `table[key]`. `description` names the kind of key in the error for an unknown one. */
export function getEntry(table, key, description) {
  if (!Object.hasOwn(table, key)) {
    throw new RangeError(`unknown ${description} "${key}"`);
  }
  return table[key];
}
