import { packBuffers, unpackBuffers } from './bufferArchive';

test('restores arrays whose byte lengths are not multiples of four', () => {
  const arrays = { flags: Uint8Array.of(1, 2, 3), position: Float32Array.of(0.5, -2) };

  expect(unpackBuffers(packBuffers({ arrays })).arrays).toEqual(arrays);
});

test('restores metadata with non-ASCII text', () => {
  const metadata = { name: '明堂' };

  expect(unpackBuffers(packBuffers({ metadata, arrays: {} })).metadata).toEqual(metadata);
});

test('packs only the range that a subarray covers', () => {
  const index = Uint16Array.of(1, 2, 3, 4).subarray(1, 3);

  expect([...unpackBuffers(packBuffers({ arrays: { index } })).arrays.index]).toEqual([2, 3]);
});
