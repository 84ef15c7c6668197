import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatChanges,
  formatExplanation,
  formatSubjectDetails,
  formatSubjectName,
} from '../../format/syncProblems.js';
import {
  useOpenDrawerScreen,
  useOpenFindingEditor,
  useOpenInspection,
} from '../../hooks/navigation.js';
import {
  useDiscardProblems,
  useDismissConflicts,
  useRetryRefusals,
  useRetryUploads,
} from '../../hooks/syncProblems.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { ChangeList } from './ChangeList.js';

const PROBLEM_CHIPS = {
  refusal: { icon: 'close-circle', tone: 'danger' },
  failure: { icon: 'alert-circle', tone: 'danger' },
  conflict: { icon: 'swap-horizontal', tone: 'warning' },
};

const SUBJECT_DRAWER_ROUTES = { sites: 'Sites', zones: 'Sites', schedules: 'Schedules' };

// Any other failed file is intact evidence, which must not be discarded.
const LOST_FILE_ERROR_CODES = ['file_missing', 'invalid_file'];

function ActionButton(buttonProps) {
  return <Button variant="outline" style={styles.action} {...buttonProps} />;
}

function OpenButton({ group: { subjectType, subject, problems } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openInspection = useOpenInspection();
  const openFindingEditor = useOpenFindingEditor();
  const openDrawerScreen = useOpenDrawerScreen();
  const routeName = SUBJECT_DRAWER_ROUTES[subjectType];
  if (routeName) {
    return <ActionButton label={t('sync.open')} onPress={() => openDrawerScreen(routeName)} />;
  }
  if (!subject || subject.deletedAt) {
    return null;
  }
  if (problems.some(({ entityType }) => entityType === 'actionPlans')) {
    const openPlan = () => navigation.navigate('ActionPlan', { findingId: subject.id });
    return <ActionButton label={t('sync.open')} onPress={openPlan} />;
  }
  const openSubject = subjectType === 'findings' ? openFindingEditor : openInspection;
  return <ActionButton label={t('sync.open')} onPress={() => openSubject(subject)} />;
}

function DiscardButton({ group }) {
  const { t } = useTranslation();
  const discard = useDiscardProblems();
  return (
    <ActionButton tone="danger" label={t('common.discard')} onPress={() => discard.mutate(group)} />
  );
}

function RefusalActions({ group }) {
  const { t } = useTranslation();
  const retry = useRetryRefusals();
  return (
    <>
      <ActionButton label={t('sync.tryAgain')} onPress={() => retry.mutate(group.problems)} />
      <DiscardButton group={group} />
    </>
  );
}

function FailureActions({ group }) {
  const { t } = useTranslation();
  const retry = useRetryUploads();
  const uploadIds = group.problems.map((problem) => problem.entityId);
  const areFilesLost = group.problems.every(({ errorCode }) =>
    LOST_FILE_ERROR_CODES.includes(errorCode),
  );
  return (
    <>
      <ActionButton label={t('sync.tryAgain')} onPress={() => retry.mutate(uploadIds)} />
      {areFilesLost && <DiscardButton group={group} />}
    </>
  );
}

function DismissButton({ problems, hasValues }) {
  const { t } = useTranslation();
  const dismiss = useDismissConflicts();
  return (
    <ActionButton
      label={t('common.dismiss')}
      onPress={() => dismiss.mutate({ problems, hasValues })}
    />
  );
}

/** One `group` of listProblemGroups: what it concerns, what happened and what the user can do. */
export function ProblemCard({ group, today }) {
  const { t } = useTranslation();
  const { problemType, problems, photos } = group;
  const typeLabel = t(`sync.problemType.${problemType}`);
  const name = formatSubjectName(t, group);
  const changes = formatChanges(t, group, today);

  return (
    <Card
      role="group"
      aria-label={t('common.labeledValue', { label: typeLabel, value: name })}
      style={layout.column}
    >
      <View style={styles.heading}>
        <Chip label={typeLabel} {...PROBLEM_CHIPS[problemType]} />
        <AppText variant="heading">{name}</AppText>
        <AppText variant="secondary">{formatSubjectDetails(t, group, today)}</AppText>
      </View>
      <AppText>{formatExplanation(t, group)}</AppText>
      <ChangeList changes={changes} />
      <PhotoGrid photos={photos} hasRetry={false} isCompact />
      <View style={layout.wrappingRow}>
        <OpenButton group={group} />
        {problemType === 'refusal' && <RefusalActions group={group} />}
        {problemType === 'failure' && <FailureActions group={group} />}
        {problemType === 'conflict' && (
          <DismissButton problems={problems} hasValues={changes.length + photos.length > 0} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xs },
  action: { flexGrow: 1 },
});
