import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { isStorageFullError } from '../errors.js';
import { captureView } from './captureView.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

test('captures the view to a temporary PNG file', async () => {
  captureRef.mockResolvedValue('file:///cache/snapshot.png');

  await captureView(viewRef);

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, { format: 'png', result: 'tmpfile' });
});

test('passes pixelSize in pixels on Android and in points on iOS', async () => {
  captureRef.mockResolvedValue('file:///cache/snapshot.png');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await captureView(viewRef, { width: 1500, height: 1200 });

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({
      android: { width: 1500, height: 1200 },
      ios: { width: 500, height: 400, useRenderInContext: true },
    }),
  );
});

test('keeps the URI that Android returns', async () => {
  captureRef.mockResolvedValue('file:///data/user/0/app/cache/%40team/snapshot.png');

  expect(await captureView(viewRef)).toBe('file:///data/user/0/app/cache/%40team/snapshot.png');
});

test('converts the path that iOS returns to a URI', async () => {
  captureRef.mockResolvedValue('/private/App Data/tmp/ReactNative/1.png');

  expect(await captureView(viewRef)).toBe('file:///private/App%20Data/tmp/ReactNative/1.png');
});

test('rejects with a full-disk error if Android cannot write the file', async () => {
  captureRef.mockRejectedValue(
    new Error('Failed to capture view snapshot: Failed to encode snapshot bitmap'),
  );

  const error = await captureView(viewRef).catch((rejection) => rejection);

  expect(isStorageFullError(error)).toBe(true);
});

test('rejects if the library throws synchronously', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('NativeModules.RNViewShot is undefined');
  });

  await expect(captureView(viewRef)).rejects.toThrow('RNViewShot');
});
