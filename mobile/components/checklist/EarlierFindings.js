import { hasOutdatedLink } from '@rondalog/domain/answers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordFinding, useStillOpenLink } from '../../hooks/answers.js';
import { useOpenActionPlan } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { radii } from '../../styles/theme.js';
import { StillOpenLabel } from '../finding/StillOpenLabel.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ExpandableRows } from '../ui/ExpandableRows.js';
import { Icon } from '../ui/Icon.js';
import { Notice } from '../ui/Notice.js';
import { Touchable } from '../ui/Touchable.js';
import { EarlierFindingSummary } from './EarlierFindingSummary.js';
import { StillOpenButton } from './StillOpenButton.js';

function UndoButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('earlier.undo')}
      aria-label={t('earlier.undoLabel')}
      onPress={onPress}
    />
  );
}

function EarlierFindingCard({ finding, answer, onLink, onUnlink }) {
  const openActionPlan = useOpenActionPlan();
  const isLinked = answer.stillOpenFindingId === finding.id;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openActionPlan(finding.id)}
        style={[layout.row, layout.touchTarget]}
      >
        <View style={layout.textColumn}>
          <EarlierFindingSummary finding={finding} />
        </View>
        <Icon name="chevron-forward" />
      </Touchable>
      {isLinked && (
        <View style={[layout.wrappingRow, layout.spaceBetween]}>
          <StillOpenLabel finding={finding} />
          <UndoButton onPress={onUnlink} />
        </View>
      )}
      {!isLinked && answer.value === 'noncompliant' && (
        <StillOpenButton variant="outline" finding={finding} onPress={() => onLink(finding.id)} />
      )}
    </Card>
  );
}

/** The unclosed findings of other inspections on `item`, with the link of its answer to one. */
export function EarlierFindings({ inspectionId, item }) {
  const { t } = useTranslation();
  const { linkFinding, unlinkFinding } = useStillOpenLink(inspectionId, item);
  const recordFinding = useRecordFinding(inspectionId, item);
  const count = item.earlierFindings.length;

  function replaceLinkWithFinding() {
    unlinkFinding();
    recordFinding();
  }

  return (
    <>
      {hasOutdatedLink(item) && (
        <Notice message={t('earlier.outdatedLink')}>
          <UndoButton onPress={unlinkFinding} />
          <Button variant="text" label={t('earlier.newFinding')} onPress={replaceLinkWithFinding} />
        </Notice>
      )}
      {count > 0 && (
        <AppText variant="label" tone="warning">
          {t('earlier.heading', { count })}
        </AppText>
      )}
      <ExpandableRows
        rows={item.earlierFindings}
        isPinned={(finding) => finding.id === item.answer.stillOpenFindingId}
        renderRow={(finding) => (
          <EarlierFindingCard
            key={finding.id}
            finding={finding}
            answer={item.answer}
            onLink={linkFinding}
            onUnlink={unlinkFinding}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.control },
});
