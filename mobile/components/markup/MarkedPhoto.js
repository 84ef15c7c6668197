import { getStrokeWidth, toMarkPath } from '@rondalog/domain/marks.js';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors, markColors } from '../../styles/theme.js';

const OUTLINE_WIDTH_RATIO = 1.6;

const Mark = memo(function Mark({ mark, photo }) {
  const path = toMarkPath(mark, photo);
  const strokeWidth = getStrokeWidth(photo);
  const { stroke, outline } = markColors[mark.color];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={outline} strokeWidth={strokeWidth * OUTLINE_WIDTH_RATIO} />
      <Path d={path} stroke={stroke} strokeWidth={strokeWidth} />
    </G>
  );
});

/** Shows the file `uri` of `photo` under `marks`. `size` is its `width` and `height` in points. */
export function MarkedPhoto({ photo, uri, marks, size, onDisplay, onError, ...viewProps }) {
  // View capture and gestures each need a native view of their own.
  return (
    <View collapsable={false} style={[styles.frame, size]} {...viewProps}>
      <Image
        source={{ uri }}
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="none"
        onDisplay={onDisplay}
        onError={onError}
        style={styles.layer}
      />
      <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`} style={styles.layer}>
        {marks.map((mark, index) => (
          <Mark key={index} mark={mark} photo={photo} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.viewerBackground },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
