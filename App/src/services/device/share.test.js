import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

// Only the native module is faked, so the library's own JavaScript runs. It reads the module at load.
const nativeModule = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = nativeModule;
const { share } = require('./share');

function createImage(content) {
  const image = new File(Paths.document, 'view.jpg');
  image.create({ overwrite: true });
  image.write(content);
  return { uri: image.uri, fileName: '胃经 Lesson 1.jpg' };
}

const getSharedOptions = () => nativeModule.open.mock.lastCall[0];

beforeEach(() => nativeModule.open.mockReset().mockResolvedValue({ success: true }));

test('shares a copy in the cache directory under the given name', async () => {
  await share.shareImage(createImage('image'));

  expect(decodeURI(getSharedOptions().urls[0])).toBe(`${Paths.cache.uri}胃经 Lesson 1.jpg`);
  expect(getSharedOptions().type).toBe('image/jpeg');
});

test('replaces the copy left by an earlier share', async () => {
  await share.shareImage(createImage('first'));

  await share.shareImage(createImage('second'));

  expect(await new File(getSharedOptions().urls[0]).text()).toBe('second');
});

test('does not offer to save to Photos', async () => {
  await share.shareImage(createImage('image'));

  expect(getSharedOptions().excludedActivityTypes).toEqual([
    'com.apple.UIKit.activity.SaveToCameraRoll',
  ]);
});

test('resolves when the user cancels', async () => {
  nativeModule.open.mockResolvedValue({ success: false });

  await expect(share.shareImage(createImage('image'))).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  nativeModule.open.mockRejectedValue(new Error('No activity found'));

  await expect(share.shareImage(createImage('image'))).rejects.toThrow('No activity found');
});
