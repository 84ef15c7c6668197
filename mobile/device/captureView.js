import { captureRef } from 'react-native-view-shot';

/**
 * Returns the URI of a temporary PNG of the view. The view needs `collapsable={false}` and a
 * background colour.
 */
export async function captureView(viewRef) {
  const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  // Android returns a URI, and iOS a file system path.
  return location.startsWith('file://') ? location : `file://${encodeURI(location)}`;
}
