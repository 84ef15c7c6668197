import { formatTimestamp } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';

/** `voidRecord` is the result of getVoid. */
export function VoidCard({ voidRecord: { reason, voiderName, voidedAt } }) {
  const { t } = useTranslation();
  return (
    <Card tone="danger">
      <LabeledValue label={t('terms.reason')} value={reason} />
      <LabeledValue label={t('voids.voidedBy')} value={voiderName} />
      <LabeledValue label={t('voids.voidedAt')} value={formatTimestamp(voidedAt)} />
      <AppText variant="secondary">{t('voids.explanation')}</AppText>
    </Card>
  );
}
