import { File, Paths } from 'expo-file-system';
import { files } from './files';

// The preset backs expo-file-system with an in-memory file system.
function createCapture() {
  const capture = new File(Paths.cache, 'capture.jpg');
  capture.create({ overwrite: true });
  capture.write('image');
  return capture;
}

test('keeps a copy in the document directory after the cached source is deleted', async () => {
  const capture = createCapture();

  await files.copyFrom(capture.uri, 'kept.jpg');
  capture.delete();

  const uri = await files.getUri('kept.jpg');
  expect(uri).toBe(`${Paths.document.uri}kept.jpg`);
  expect(await new File(uri).text()).toBe('image');
});

test('has no URI for a removed file', async () => {
  await files.copyFrom(createCapture().uri, 'removed.jpg');

  await files.remove('removed.jpg');

  expect(await files.getUri('removed.jpg')).toBeNull();
});

test('rejects a copy whose source is missing', async () => {
  await expect(files.copyFrom(`${Paths.cache.uri}missing.jpg`, 'copy.jpg')).rejects.toThrow();
});

test('rejects, and does not throw synchronously, when a file cannot be removed', async () => {
  await expect(files.remove('missing.jpg')).rejects.toThrow();
});
