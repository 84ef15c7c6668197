import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDateAndTime } from '../../format/dates.js';
import { useToday } from '../../hooks/clock.js';
import { useOpenFindingEditor } from '../../hooks/navigation.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { UntrackedHazardNotice } from './UntrackedHazardNotice.js';

function ClosedNotice({ plan, closer }) {
  const { t } = useTranslation();
  const today = useToday();
  // A pull can deliver a closed finding before its plan, or before the user who closed it.
  const message = closer
    ? t('plans.closedBy', {
        name: closer.displayName,
        time: formatDateAndTime(t, plan.closedAt, today),
      })
    : t('findings.locked.closed');
  return <Notice tone="success" icon="lock-closed" message={message} />;
}

/** Says why the plan is read-only, and leads to what the user entered that it does not hold. */
export function PlanNotices({
  findingWithPlan: { finding, plan, closer, hasFindingDraft, isHazardUntracked, problemTypes },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFindingEditor = useOpenFindingEditor();
  const hasClosedNotice = finding.status === 'closed' && !problemTypes.includes('refusal');
  return (
    <>
      {hasClosedNotice && <ClosedNotice plan={plan} closer={closer} />}
      {isHazardUntracked && <UntrackedHazardNotice finding={finding} />}
      {finding.deletedAt && <Notice icon="trash" message={t('plans.deleted')} />}
      {problemTypes.map((problemType) => (
        <Notice key={problemType} message={t(`plans.problem.${problemType}`)}>
          <Button
            variant="text"
            label={t('plans.showProblem')}
            onPress={() => navigation.navigate('Sync')}
          />
        </Notice>
      ))}
      {hasFindingDraft && (
        <Notice icon="create-outline" message={t('plans.unsavedFinding')}>
          <Button
            variant="text"
            label={t('plans.reviewChanges')}
            onPress={() => openFindingEditor(finding)}
          />
        </Notice>
      )}
    </>
  );
}
