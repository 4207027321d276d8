import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { loadAssetBytes } from './loadAssetBytes';

const downloadAsync = jest.spyOn(Asset.prototype, 'downloadAsync');

test('reads an Android resource, which has no URL, from its copy in the cache', async () => {
  const cachedFile = new File(Paths.cache, 'mesh.bin');
  cachedFile.write(Uint8Array.of(0, 128, 255));
  downloadAsync.mockResolvedValue({ uri: 'generated_mesh', localUri: cachedFile.uri });

  const bytes = await loadAssetBytes('generated_mesh');

  expect([...bytes]).toEqual([0, 128, 255]);
});

test('rejects when the asset cannot be copied', async () => {
  downloadAsync.mockRejectedValue(new Error('Disk full'));

  await expect(loadAssetBytes('generated_mesh')).rejects.toThrow('Disk full');
});
