import { PixelRatio, StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme.js';
import { MarkedPhoto } from './MarkedPhoto.js';

/**
 * The MarkedPhoto to capture. A capture has only as many pixels as its view, and the screen has fewer
 * than `photo`. So this view has one device pixel per photo pixel, and lies under an opaque cover.
 */
export function FullResolutionCopy({ photo, ...markedPhotoProps }) {
  const size = { width: photo.width / PixelRatio.get(), height: photo.height / PixelRatio.get() };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <MarkedPhoto testID="fullResolutionCopy" photo={photo} size={size} {...markedPhotoProps} />
      <View style={[StyleSheet.absoluteFill, styles.cover]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  cover: { backgroundColor: colors.viewerBackground },
});
