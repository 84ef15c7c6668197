import { formatTimestamp } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../format/text.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SignatureDrawing } from './SignatureDrawing.js';

/** `signature` is a `representativeSignature`. `children` are optional buttons. */
export function RepresentativeSignatureCard({ signature, children }) {
  const { t } = useTranslation();
  const { signerName, role, statement, strokes, signedAt } = signature;
  return (
    <Card>
      <AppText variant="heading">{t('representative.title')}</AppText>
      <AppText variant="secondary">{statement}</AppText>
      <SignatureDrawing strokes={strokes} aria-label={t('review.signedBy', { name: signerName })} />
      <AppText>{joinParts(signerName, role)}</AppText>
      <AppText variant="secondary">{formatTimestamp(signedAt)}</AppText>
      {children}
    </Card>
  );
}
