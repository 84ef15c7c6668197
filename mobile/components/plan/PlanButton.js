import { useTranslation } from 'react-i18next';

import { useOpenActionPlan } from '../../hooks/navigation.js';
import { Button } from '../ui/Button.js';

export function PlanButton({ findingId }) {
  const { t } = useTranslation();
  const openActionPlan = useOpenActionPlan();
  return (
    <Button
      variant="outline"
      icon="construct-outline"
      label={t('plans.title')}
      onPress={() => openActionPlan(findingId)}
    />
  );
}
