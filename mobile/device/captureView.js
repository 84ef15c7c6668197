import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

function getSizeOptions({ width, height }) {
  if (Platform.OS === 'android') {
    return { width, height };
  }
  // iOS takes points. Its default method reports success with a blank image for a large view.
  const pixelRatio = PixelRatio.get();
  return { width: width / pixelRatio, height: height / pixelRatio, useRenderInContext: true };
}

/**
 * Returns the URI of a temporary PNG of the view. The view needs `collapsable={false}` and a
 * background colour. With `pixelSize`, the view's `width` and `height` in device pixels, the PNG has
 * exactly that size, and the view may be covered or larger than the screen. It does not wait for
 * the view's images to load.
 */
export async function captureView(viewRef, pixelSize) {
  const sizeOptions = pixelSize && getSizeOptions(pixelSize);
  const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile', ...sizeOptions });
  // Android returns a URI, and iOS a file system path.
  return location.startsWith('file://') ? location : `file://${encodeURI(location)}`;
}
