import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip.js';

export function RepeatChip() {
  const { t } = useTranslation();
  return <Chip label={t('earlier.repeat')} icon="repeat" tone="warning" />;
}
