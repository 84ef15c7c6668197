import { useTranslation } from 'react-i18next';

import { useOpenInspection } from '../../hooks/navigation.js';
import { Button } from '../ui/Button.js';

export function InspectionButton({ inspection }) {
  const { t } = useTranslation();
  const openInspection = useOpenInspection();
  return (
    <Button
      variant="outline"
      icon="clipboard-outline"
      label={t('inspections.completedTitle')}
      onPress={() => openInspection(inspection)}
    />
  );
}
