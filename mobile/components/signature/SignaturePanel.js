import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { isRepresentativePending } from '@rondalog/domain/representative.js';
import { isSignatureDrawn } from '@rondalog/domain/signature.js';
import { nameSchema } from '@rondalog/domain/text.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrawingGuard } from '../../hooks/drawingGuard.js';
import { useCompleteInspection } from '../../hooks/inspections.js';
import { useIsSavingPhotos } from '../../hooks/photos.js';
import { useSignatureStrokes } from '../../hooks/signature.js';
import { useUnsubmittedText } from '../../hooks/textFields.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { SigningArea } from './SigningArea.js';

/** The inspector's pad, their name and Complete, for the `review` of useReview. */
export function SignaturePanel({ review: { content, blockers, representative }, onCompleted }) {
  const blockerCount = blockers.length;
  const { t } = useTranslation();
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

  useDrawingGuard({
    // Resolving a blocker clears the signature anyway.
    hasDrawing: blockerCount === 0 && isSignatureDrawn(signature.strokes),
    mutation: completion,
    successActionType: 'RESET',
    title: t('review.discardTitle'),
    message: t('review.discardMessage'),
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
    if (isRepresentativePending(representative)) {
      return t('errors.representative_pending');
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
  return (
    <SigningArea signature={signature} padRef={padRef} disabled={completion.isPending}>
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
    </SigningArea>
  );
}
