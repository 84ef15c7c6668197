import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useRecordFinding, useStillOpenLink } from '../../hooks/answers.js';
import { layout } from '../../styles/layout.js';
import { ModalCard } from '../modal/ModalCard.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ExpandableRows } from '../ui/ExpandableRows.js';
import { EarlierFindingSummary } from './EarlierFindingSummary.js';
import { StillOpenButton } from './StillOpenButton.js';

/** Asks whether a Non-compliant `item` has the problem of one of its earlier findings, or a new one. */
export function StillOpenModal({ inspectionId, item, onClose }) {
  const { t } = useTranslation();
  const { linkFinding } = useStillOpenLink(inspectionId, item);
  const recordFinding = useRecordFinding(inspectionId, item);

  function chooseStillOpen(finding) {
    linkFinding(finding.id);
    onClose();
  }

  function chooseNewFinding() {
    onClose();
    recordFinding();
  }

  return (
    <ModalCard
      title={t('earlier.question', { count: item.earlierFindings.length })}
      onClose={onClose}
    >
      <ScrollView style={layout.fitContent} contentContainerStyle={layout.column}>
        <ExpandableRows
          rows={item.earlierFindings}
          renderRow={(finding) => (
            <Card key={finding.id}>
              <EarlierFindingSummary finding={finding} />
              <StillOpenButton finding={finding} onPress={() => chooseStillOpen(finding)} />
            </Card>
          )}
        />
        {/* With large text, fixed buttons would be seen before any Still open button. */}
        <Button variant="outline" label={t('earlier.newFinding')} onPress={chooseNewFinding} />
        <Button variant="text" label={t('checklist.notNow')} onPress={onClose} />
      </ScrollView>
    </ModalCard>
  );
}
