import { useTranslation } from 'react-i18next';

import { severityTones } from '../../styles/theme.js';
import { Chip } from '../ui/Chip.js';

export function SeverityChip({ severity }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`terms.severity.${severity}`)}
      tone={severityTones[severity]}
      isSolid={severity === 'high' || severity === 'critical'}
    />
  );
}
