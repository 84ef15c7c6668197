import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { SignaturePad } from './SignaturePad.js';

/**
 * A footer's SignaturePad with its Clear button, above `children`. On a short screen or with large
 * text it would cover what is being signed, so there it opens on request.
 */
export function SigningArea({ signature, children, ...padProps }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCollapsible = height / fontScale < sizes.shortScreenHeight;
  const [isExpanded, setIsExpanded] = useState(false);

  if (isCollapsible && !isExpanded) {
    return (
      <Button icon="create-outline" label={t('review.sign')} onPress={() => setIsExpanded(true)} />
    );
  }
  return (
    <>
      <View style={[layout.row, layout.spaceBetween, styles.header]}>
        {isCollapsible ? (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('review.hidePad')}
            onPress={() => setIsExpanded(false)}
          />
        ) : (
          <SectionHeading title={t('terms.signature')} />
        )}
        <Button
          variant="text"
          label={t('common.clear')}
          aria-label={t('review.clearSignature')}
          onPress={signature.clearStrokes}
        />
      </View>
      <SignaturePad signature={signature} {...padProps} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
