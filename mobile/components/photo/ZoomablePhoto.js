import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { layout } from '../../styles/layout.js';
import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomTransform.js';

const DOUBLE_TAP_SCALE = 3;

/** Pinch or double-tap to zoom; drag to move the enlarged photo. */
export function ZoomablePhoto({ photo, uri, label }) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const aspectRatio = photo.width / photo.height;
  const viewport = useSharedValue({ width: 0, height: 0, aspectRatio });

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = transform.get().scale * scaleChange;
      transform.set(zoomTransform(transform.get(), viewport.get(), { scale, focalX, focalY }));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(panTransform(transform.get(), viewport.get(), { changeX, changeY }));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x: focalX, y: focalY }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(zoomTransform(transform.get(), viewport.get(), { scale, focalX, focalY }));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  function storeViewport(event) {
    const { width, height } = event.nativeEvent.layout;
    viewport.set({ width, height, aspectRatio });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={storeViewport} style={styles.viewport}>
        <Animated.View style={[layout.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={layout.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
