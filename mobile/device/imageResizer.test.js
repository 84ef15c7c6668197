import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { rgbaToThumbHash } from 'thumbhash';

import { imageResizer } from './imageResizer.js';

jest.mock('expo-image', () => ({
  Image: { loadAsync: async () => ({ release() {} }), generateThumbhashAsync: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/photo.heic';
const OPTIONS = { maxEdge: 1600, quality: 0.8 };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x01, 0x02, 0xff, 0xd9);

const outputFile = new File(Paths.cache, 'resized.jpg');

/** Like the native module, `saveAsync` writes a file even when it is asked for base64. */
function mockManipulator({ writtenBytes = JPEG_BYTES } = {}) {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async (options) => {
      await outputFile.write(writtenBytes);
      if (image.release.mock.calls.length > 0) {
        throw new Error('Cannot use shared object that was already released');
      }
      const base64 = options.base64 ? Buffer.from(JPEG_BYTES).toString('base64') : null;
      return { uri: outputFile.uri, width: 1200, height: 1600, base64 };
    }),
  };
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

afterEach(() => jest.restoreAllMocks());

describe('resizeToFile', () => {
  test('gives the file and its dimensions', async () => {
    mockManipulator();

    const result = await imageResizer.resizeToFile(SOURCE_URI, OPTIONS);

    expect(result).toEqual({ uri: outputFile.uri, width: 1200, height: 1600 });
  });

  test('rejects and deletes the truncated file that Android writes on a full disk', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockManipulator({ writtenBytes: JPEG_BYTES.slice(0, 3) });

    await expect(imageResizer.resizeToFile(SOURCE_URI, OPTIONS)).rejects.toThrow('no space left');

    expect(outputFile.exists).toBe(false);
  });
});

describe('resizeToFile for a PNG on Android', () => {
  /** The image has 100 pixels. */
  function resizePng({ transparentPixelCount }) {
    const rgbaBytes = new Uint8Array(100 * 4).fill(255, transparentPixelCount * 4);
    const hashBytes = rgbaToThumbHash(10, 10, rgbaBytes);
    Image.generateThumbhashAsync.mockResolvedValue(Buffer.from(hashBytes).toString('base64'));
    jest.replaceProperty(Platform, 'OS', 'android');
    mockManipulator();
    return imageResizer.resizeToFile('file:///cache/ImagePicker/drawing.png', OPTIONS);
  }

  test('rejects a transparent background, which would turn black', async () => {
    await expect(resizePng({ transparentPixelCount: 5 })).rejects.toMatchObject({
      code: 'image_transparent',
    });
  });

  test('accepts an opaque screenshot', async () => {
    expect((await resizePng({ transparentPixelCount: 0 })).uri).toBe(outputFile.uri);
  });

  test('accepts transparent corners', async () => {
    expect((await resizePng({ transparentPixelCount: 2 })).uri).toBe(outputFile.uri);
  });
});

describe('resizeToBase64', () => {
  test('gives the data and its dimensions', async () => {
    mockManipulator();

    const result = await imageResizer.resizeToBase64(SOURCE_URI, OPTIONS);

    expect(result).toEqual({ base64: '/9gBAv/Z', width: 1200, height: 1600 });
  });

  test('leaves no file', async () => {
    mockManipulator();

    await imageResizer.resizeToBase64(SOURCE_URI, OPTIONS);

    expect(outputFile.exists).toBe(false);
  });
});

test('resizeToPngFile encodes a PNG, which keeps transparency', async () => {
  const { image } = mockManipulator();

  const uri = await imageResizer.resizeToPngFile(SOURCE_URI, { maxEdge: 600 });

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  expect(uri).toBe(outputFile.uri);
});

describe.each(['resizeToFile', 'resizeToBase64'])('the native calls of %s', (methodName) => {
  const resizeImage = () => imageResizer[methodName](SOURCE_URI, OPTIONS);

  test('bound both edges while decoding', async () => {
    mockManipulator();

    await resizeImage();

    const expectedBounds = { maxWidth: 1600, maxHeight: 1600 };
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(SOURCE_URI, expectedBounds);
  });

  test('encode a JPEG at the given quality', async () => {
    const { image } = mockManipulator();

    await resizeImage();

    expect(image.saveAsync.mock.lastCall[0]).toMatchObject({ format: 'jpeg', compress: 0.8 });
  });

  test('release the bitmap', async () => {
    const { context, image } = mockManipulator();

    await resizeImage();

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });

  test('release the bitmap if saving fails', async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

    await expect(resizeImage()).rejects.toThrow('Writing image data');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });

  test('release the context if decoding fails', async () => {
    const { context } = mockManipulator();
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(resizeImage()).rejects.toThrow('Loading bitmap failed');

    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
