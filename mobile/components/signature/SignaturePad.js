import { toSignaturePoint } from '@rondalog/domain/signature.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { colors, radii, sizes } from '../../styles/theme.js';
import { SignatureDrawing } from './SignatureDrawing.js';

/**
 * `signature` comes from useSignatureStrokes; the optional `padRef` receives the view to capture.
 * Pads that are mounted at the same time need distinct values of `gestureId`. A pad is busy, and
 * ignores touches, until its first layout.
 */
export function SignaturePad({ signature, padRef, disabled, gestureId = 'signaturePad' }) {
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(0);
  const startStroke = (touch) => signature.startStroke(toSignaturePoint(touch, padWidth));
  const extendStroke = (touch) => signature.extendStroke(toSignaturePoint(touch, padWidth));

  const panGesture = usePanGesture({
    testID: gestureId,
    enabled: !disabled,
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: startStroke,
    onActivate: extendStroke,
    onUpdate: extendStroke,
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>
          <SignatureDrawing
            ref={padRef}
            strokes={signature.strokes}
            aria-label={t('review.signaturePad')}
            aria-busy={padWidth === 0}
            onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    // Clear of the screen's edges, where a stroke would start Android's back gesture.
    width: '90%',
    maxWidth: sizes.maxPanelWidth,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
});
