/** Returns the data that `MeshBVH.deserialize` expects, from an unpacked body archive. */
export function getSerializedBvh({ metadata, arrays }) {
  return {
    version: metadata.bvhVersion,
    // MeshBVH reads a root from byte 0 of its ArrayBuffer, so the view has to be copied.
    roots: [arrays.bvhRoot.slice().buffer],
    index: arrays.index,
    indirectBuffer: arrays.bvhIndirectIndex,
  };
}
