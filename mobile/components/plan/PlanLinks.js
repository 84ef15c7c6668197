import { useTranslation } from 'react-i18next';

import { useOpenInspection } from '../../hooks/navigation.js';
import { HistoryButton } from '../history/HistoryButton.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';

export function PlanLinks({ findingWithPlan: { finding, inspection } }) {
  const { t } = useTranslation();
  const openInspection = useOpenInspection();
  return (
    <ButtonRow>
      <HistoryButton entityType="findings" entityId={finding.id} />
      {inspection && (
        <Button
          variant="outline"
          icon="clipboard-outline"
          label={t('inspections.completedTitle')}
          onPress={() => openInspection(inspection)}
        />
      )}
    </ButtonRow>
  );
}
