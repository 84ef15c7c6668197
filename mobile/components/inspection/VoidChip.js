import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip.js';

export function VoidChip() {
  const { t } = useTranslation();
  return <Chip label={t('voids.status')} icon="ban" tone="danger" isSolid />;
}
