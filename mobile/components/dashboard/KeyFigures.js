import { computeScore } from '@rondalog/domain/answers.js';
import { sumField } from '@rondalog/domain/collections.js';
import { countDaysBetween } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format/dashboard.js';
import { formatDateRange } from '../../format/dates.js';
import { formatPeriod } from '../../format/periods.js';
import { formatScore } from '../../format/scores.js';
import { layout } from '../../styles/layout.js';
import { severityTones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { FigureCard, FigureRow } from '../ui/FigureCard.js';
import { SectionHeading } from '../ui/SectionHeading.js';

const NO_VALUE = '–';

function FigureGroup({ title, note, children }) {
  return (
    <>
      <View style={[layout.wrappingRow, layout.spaceBetween, styles.heading]}>
        <SectionHeading title={title} />
        <AppText variant="secondary">{note}</AppText>
      </View>
      <FigureRow>{children}</FigureRow>
    </>
  );
}

function UnclosedFigure({ unclosed, onPress }) {
  const { t } = useTranslation();
  // The rows are in descending order of severity.
  const worstRow = unclosed.find((row) => row.findingCount > 0);
  return (
    <FigureCard
      value={formatNumber(t, sumField(unclosed, 'findingCount'))}
      label={t('home.openFindings')}
      detail={
        worstRow && {
          icon: 'warning',
          tone: severityTones[worstRow.severity],
          label: t('common.labeledValue', {
            label: t(`terms.severity.${worstRow.severity}`),
            value: formatNumber(t, worstRow.findingCount),
          }),
        }
      }
      onPress={onPress}
    />
  );
}

function OverdueFigure({ people, today, onPress }) {
  const { t } = useTranslation();
  const [oldestDueDate] = people.map((person) => person.oldestDueDate).sort();
  return (
    <FigureCard
      value={formatNumber(t, sumField(people, 'planCount'))}
      label={t('home.overduePlans')}
      tone={oldestDueDate && 'danger'}
      detail={
        oldestDueDate && {
          icon: 'alarm',
          tone: 'danger',
          label: t('dashboard.overdue.longest', { count: countDaysBetween(oldestDueDate, today) }),
        }
      }
      onPress={onPress}
    />
  );
}

/** Returns the `detail` of the score's FigureCard, or null if the earlier days have no score. */
function describeScoreChange(t, { current, previous }) {
  if (computeScore(previous) === null) {
    return null;
  }
  const change = computeScore(current) - computeScore(previous);
  const values = { score: formatScore(t, previous) };
  if (change === 0) {
    return { icon: 'remove', label: t('dashboard.score.same') };
  }
  return change > 0
    ? { icon: 'arrow-up', tone: 'success', label: t('dashboard.score.up', values) }
    : { icon: 'arrow-down', tone: 'warning', label: t('dashboard.score.down', values) };
}

function ScoreFigure({ scores, onPress }) {
  const { t } = useTranslation();
  const { current } = scores;
  const label = t('dashboard.score.label');
  if (computeScore(current) === null) {
    const text = t('dashboard.inspectionCount', { count: current.inspectionCount });
    const detail = { icon: 'clipboard-outline', label: text };
    return <FigureCard value={NO_VALUE} label={label} detail={detail} onPress={onPress} />;
  }
  const detail = describeScoreChange(t, scores);
  return (
    <FigureCard
      value={formatScore(t, current)}
      label={label}
      note={t('checklist.answeredCount', current)}
      tone={detail?.tone === 'warning' ? 'warning' : undefined}
      detail={detail}
      onPress={onPress}
    />
  );
}

function MissedRoundsFigure({ roundCounts: { done, missed, due }, onPress }) {
  const { t } = useTranslation();
  return (
    <FigureCard
      value={formatNumber(t, missed)}
      label={t('dashboard.rounds.missed')}
      tone={missed > 0 ? 'danger' : undefined}
      detail={{
        icon: 'calendar-outline',
        label: t('dashboard.rounds.scheduledCount', { count: done + missed + due }),
      }}
      onPress={onPress}
    />
  );
}

export function CurrentFigures({ dashboard: { scope, unclosed, overduePeople }, onOpen }) {
  const { t } = useTranslation();
  return (
    <FigureGroup title={t('dashboard.now')} note={t('dashboard.anyPeriod')}>
      <UnclosedFigure unclosed={unclosed} onPress={() => onOpen({ listType: 'unclosed' })} />
      <OverdueFigure
        people={overduePeople}
        today={scope.today}
        onPress={() => onOpen({ listType: 'overdue' })}
      />
    </FigureGroup>
  );
}

export function PeriodFigures({ dashboard: { scope, scores, roundCounts }, onOpen }) {
  const { t } = useTranslation();
  return (
    <FigureGroup title={formatPeriod(t, scope.period)} note={formatDateRange(t, scope)}>
      <ScoreFigure scores={scores} onPress={() => onOpen({ listType: 'inspections' })} />
      <MissedRoundsFigure
        roundCounts={roundCounts}
        onPress={() =>
          onOpen({ listType: 'rounds', state: 'missed' }, t('dashboard.rounds.state.missed'))
        }
      />
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
});
