import { extendMark, fitPhoto, isMarkDrawn } from '@rondalog/domain/marks.js';
import { toStrokePoint } from '@rondalog/domain/strokes.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { sizes, spacing } from '../../styles/theme.js';
import { MarkedPhoto } from './MarkedPhoto.js';

/** Shows `photo` with its `marks`, and calls `onAddMark` after each drag with `tool` and `color`. */
export function MarkupCanvas({ photo, uri, marks, tool, color, disabled, onAddMark }) {
  const { t } = useTranslation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [previewMark, setPreviewMark] = useState(null);
  // Several touch events can arrive between two renders.
  const activeMarkRef = useRef(null);
  const size = fitPhoto(photo, area);

  function addPoint(touch) {
    const point = toStrokePoint(touch, size.width, photo);
    if (point) {
      const mark = activeMarkRef.current
        ? extendMark(activeMarkRef.current, point)
        : { tool, color, points: [point] };
      activeMarkRef.current = mark;
      setPreviewMark(isMarkDrawn(mark, photo) ? mark : null);
    }
  }

  function finishMark() {
    const mark = activeMarkRef.current;
    activeMarkRef.current = null;
    setPreviewMark(null);
    if (mark && isMarkDrawn(mark, photo)) {
      onAddMark(mark);
    }
  }

  const panGesture = usePanGesture({
    testID: 'markupCanvas',
    enabled: !disabled,
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onActivate: addPoint,
    onUpdate: addPoint,
    onFinalize: finishMark,
  });

  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={styles.surface}>
          <MarkedPhoto
            accessible
            role="img"
            aria-label={t('markup.canvas')}
            photo={photo}
            uri={uri}
            marks={previewMark ? [...marks, previewMark] : marks}
            size={size}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // The navigator turns off iOS's back swipe, but cannot turn off Android's.
    marginHorizontal: Platform.OS === 'android' ? sizes.backGestureInset : spacing.sm,
  },
  // Out of the flow, so that its size, which follows the area's, cannot change the area.
  surface: { position: 'absolute' },
});
