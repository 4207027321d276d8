/**
 * Saved strokes store triangle ids of the full-detail mesh with this version. Increment it whenever
 * the index buffer changes; buildBody.test.js pins the buffer's SHA-256 to it.
 */
export const MESH_VERSION = 1;
