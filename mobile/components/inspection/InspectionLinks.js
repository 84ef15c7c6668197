import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInspectionFindingIds } from '../../hooks/reports.js';
import { HistoryButton } from '../history/HistoryButton.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';

/** Leads to the history of the inspection with signed `content`, and to its findings' follow-up. */
export function InspectionLinks({ content: { inspectionId, reportNumber } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findingIds = useInspectionFindingIds(inspectionId).data ?? [];
  const scope = t('followUp.inspectionScope', { reportNumber });
  return (
    <ButtonRow>
      <HistoryButton entityType="inspections" entityId={inspectionId} />
      {findingIds.length > 0 && (
        <Button
          variant="outline"
          icon="documents-outline"
          label={t('followUp.open')}
          onPress={() => navigation.navigate('FollowUpReport', { findingIds, scope })}
        />
      )}
    </ButtonRow>
  );
}
