/**
 * A buffer archive holds named typed arrays in one file: a 4-byte header length, a JSON header,
 * then each array at a 4-byte boundary, so that reading creates views and copies nothing.
 */

const ALIGNMENT = 4;
const HEADER_OFFSET = 4;
const ARRAY_TYPES = { Int8Array, Uint8Array, Int16Array, Uint16Array, Uint32Array, Float32Array };

function alignOffset(byteOffset) {
  return Math.ceil(byteOffset / ALIGNMENT) * ALIGNMENT;
}

/** Returns the bytes of an archive of `arrays` (typed arrays by name) and JSON `metadata`. */
export function packBuffers({ metadata = {}, arrays }) {
  const entries = [];
  let dataByteLength = 0;
  for (const [name, array] of Object.entries(arrays)) {
    const type = array[Symbol.toStringTag];
    entries.push({ name, type, byteOffset: dataByteLength, length: array.length });
    dataByteLength = alignOffset(dataByteLength + array.byteLength);
  }

  const header = new TextEncoder().encode(JSON.stringify({ metadata, entries }));
  const dataOffset = alignOffset(HEADER_OFFSET + header.length);
  const bytes = new Uint8Array(dataOffset + dataByteLength);
  new DataView(bytes.buffer).setUint32(0, header.length, true);
  bytes.set(header, HEADER_OFFSET);
  for (const { name, byteOffset } of entries) {
    const array = arrays[name];
    bytes.set(
      new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
      dataOffset + byteOffset,
    );
  }
  return bytes;
}

/** Returns `{ metadata, arrays }`. The arrays are views of `bytes`, a 4-byte aligned Uint8Array. */
export function unpackBuffers(bytes) {
  const headerLength = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true);
  const header = bytes.subarray(HEADER_OFFSET, HEADER_OFFSET + headerLength);
  const { metadata, entries } = JSON.parse(new TextDecoder().decode(header));
  const dataOffset = bytes.byteOffset + alignOffset(HEADER_OFFSET + headerLength);

  const arrays = {};
  for (const { name, type, byteOffset, length } of entries) {
    arrays[name] = new ARRAY_TYPES[type](bytes.buffer, dataOffset + byteOffset, length);
  }
  return { metadata, arrays };
}
