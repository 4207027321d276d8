import { GLView } from 'expo-gl';
import { NativeModules } from 'react-native';
import { snapshot } from './snapshot';

test('reads the whole of the given framebuffer, not the default one', async () => {
  const takeSnapshot = jest.spyOn(GLView, 'takeSnapshotAsync');
  takeSnapshot.mockResolvedValue({ uri: 'file:///cache/frame.png' });

  const uri = await snapshot.captureFramebuffer(
    { contextId: 3 },
    { framebuffer: { id: 7 }, width: 800, height: 600 },
  );

  expect(uri).toBe('file:///cache/frame.png');
  expect(takeSnapshot).toHaveBeenCalledWith(
    { contextId: 3 },
    {
      framebuffer: { id: 7 },
      rect: { x: 0, y: 0, width: 800, height: 600 },
      format: 'png',
    },
  );
});

test('captures a view as a JPEG file', async () => {
  const viewTag = 12;
  NativeModules.RNViewShot.captureRef.mockResolvedValue('file:///cache/view.jpg');

  expect(await snapshot.captureView(viewTag)).toBe('file:///cache/view.jpg');
  expect(NativeModules.RNViewShot.captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({ format: 'jpg', result: 'tmpfile' }),
  );
});
