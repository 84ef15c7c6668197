import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { AppError } from '../errors.js';
import { fileStorage } from './fileStorage.js';
import { hasTransparentBackground } from './transparency.js';

async function saveResizedImage(uri, maxEdge, saveOptions) {
  // These bounds apply during decoding and only shrink; resize() would also enlarge.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
  let image;
  try {
    image = await context.renderAsync();
    return await image.saveAsync(saveOptions);
  } finally {
    // Each holds the native bitmap until it is released or garbage-collected.
    image?.release();
    context.release();
  }
}

async function hasJpegEndMarker(uri) {
  const bytes = await new File(uri).bytes();
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

export const imageResizer = {
  async resizeToFile(uri, { maxEdge, quality }) {
    // Android encodes transparent pixels as black, which hides dark lines and text, and the library
    // can add a background only on the web.
    if (Platform.OS === 'android' && (await hasTransparentBackground(uri))) {
      throw new AppError('image_transparent', `The image at uri "${uri}" is partly transparent.`);
    }
    const jpeg = await saveResizedImage(uri, maxEdge, {
      format: SaveFormat.JPEG,
      compress: quality,
    });
    // On Android, saveAsync ignores the encoder's write errors and resolves with a truncated file.
    if (Platform.OS === 'android' && !(await hasJpegEndMarker(jpeg.uri))) {
      await fileStorage.deleteTemporaryFile(jpeg.uri);
      throw new Error(`The resized copy of uri "${uri}" is truncated: no space left on device.`);
    }
    return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
  },

  async resizeToBase64(uri, { maxEdge, quality }) {
    const saveOptions = { format: SaveFormat.JPEG, compress: quality, base64: true };
    const jpeg = await saveResizedImage(uri, maxEdge, saveOptions);
    await fileStorage.deleteTemporaryFile(jpeg.uri);
    return { base64: jpeg.base64, width: jpeg.width, height: jpeg.height };
  },

  async resizeToPngFile(uri, { maxEdge }) {
    return (await saveResizedImage(uri, maxEdge, { format: SaveFormat.PNG })).uri;
  },
};
