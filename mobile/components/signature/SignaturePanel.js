import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { isSignatureDrawn } from '@rondalog/domain/signature.js';
import { nameSchema } from '@rondalog/domain/text.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCompleteInspection } from '../../hooks/inspections.js';
import { useIsSavingPhotos } from '../../hooks/photos.js';
import { useSignatureGuard, useSignatureStrokes } from '../../hooks/signature.js';
import { useUnsubmittedText } from '../../hooks/textFields.js';
import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { SignaturePad } from './SignaturePad.js';

/**
 * The pad, the signer's name and Complete, for the reviewed `content`. On a short screen or with
 * large text it would cover the summary, so there it opens on request.
 */
export function SignaturePanel({ content, blockerCount, onCompleted }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCollapsible = height / fontScale < sizes.shortScreenHeight;
  const [isExpanded, setIsExpanded] = useState(false);
  const padRef = useRef(null);
  const signature = useSignatureStrokes(content);
  const isSavingPhotos = useIsSavingPhotos();
  const storedName = useUnsubmittedText(`signerName/${content.inspectionId}`);
  const [typedName, setTypedName] = useState(null);
  const completion = useCompleteInspection({
    onSuccess() {
      storedName.discardText();
      onCompleted();
    },
  });

  useSignatureGuard({
    // Resolving a blocker clears the signature anyway.
    hasSignature: blockerCount === 0 && isSignatureDrawn(signature.strokes),
    isCompleting: completion.isPending,
  });

  const signerName = typedName ?? storedName.text ?? content.inspector.displayName;
  const nameErrorKey = nameSchema.safeParse(signerName).error?.issues[0].message;

  function getDisabledReason() {
    if (blockerCount > 0) {
      return t('review.resolveBlockers', { count: blockerCount });
    }
    if (isSavingPhotos) {
      return t('photos.adding');
    }
    if (!isSignatureDrawn(signature.strokes)) {
      return signature.isOutdated ? t('review.signAgain') : t('errors.signature_missing');
    }
    return nameErrorKey && t('review.nameMissing');
  }

  function changeName(text) {
    setTypedName(text);
    storedName.saveText(text);
  }

  function completeInspection() {
    const strokes = signature.getStrokes();
    completion.mutate({ reviewedContent: content, signerName, strokes, padRef });
  }

  const disabledReason = getDisabledReason();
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
      <SignaturePad signature={signature} padRef={padRef} disabled={completion.isPending} />
      <TextField
        label={t('review.signerName')}
        value={signerName}
        onChangeText={changeName}
        errorKey={nameErrorKey}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      {/* Always one message, so that the pad does not move under the finger when it changes. */}
      <DisabledReason reason={disabledReason ?? t('review.lockWarning')} />
      <Button
        label={t('review.complete')}
        disabled={Boolean(disabledReason)}
        isBusy={completion.isPending || completion.isSuccess}
        onPress={completeInspection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
