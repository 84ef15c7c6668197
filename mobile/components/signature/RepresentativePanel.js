import { isSignatureDrawn } from '@rondalog/domain/signature.js';
import { useTranslation } from 'react-i18next';

import { useDrawingGuard } from '../../hooks/drawingGuard.js';
import { useSignAsRepresentative } from '../../hooks/representatives.js';
import { useSignatureStrokes } from '../../hooks/signature.js';
import { Button } from '../ui/Button.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { SigningArea } from './SigningArea.js';

/** The representative's pad for `content`. `declaration` is `{ signerName, role, statement }`. */
export function RepresentativePanel({ content, declaration, onSigned }) {
  const { t } = useTranslation();
  const signature = useSignatureStrokes(content);
  const signMutation = useSignAsRepresentative();
  const hasSignature = isSignatureDrawn(signature.strokes);
  const promptText = signature.isOutdated ? t('review.signAgain') : t('representative.drawPrompt');

  useDrawingGuard({
    hasDrawing: hasSignature,
    mutation: signMutation,
    successActionType: 'POP_TO',
    title: t('representative.discardTitle'),
    message: t('representative.discardMessage'),
  });

  function saveSignature() {
    const input = { ...declaration, reviewedContent: content, strokes: signature.getStrokes() };
    signMutation.mutate(input, { onSuccess: onSigned });
  }

  return (
    <SigningArea
      signature={signature}
      gestureId="representativePad"
      disabled={signMutation.isPending}
    >
      <DisabledReason reason={hasSignature ? t('representative.returnPrompt') : promptText} />
      <Button
        label={t('representative.save')}
        disabled={!hasSignature}
        isBusy={signMutation.isPending || signMutation.isSuccess}
        onPress={saveSignature}
      />
    </SigningArea>
  );
}
