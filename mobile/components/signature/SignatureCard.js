import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SignatureDrawing } from './SignatureDrawing.js';

export function SignatureCard({ signature }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SignatureDrawing strokes={signature.strokes} aria-label={t('terms.signature')} />
      <AppText variant="secondary">{t('review.signedBy', { name: signature.signerName })}</AppText>
    </Card>
  );
}
