import { DEFAULT_FINDING_FILTER } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';

import { FigureCard, FigureRow } from '../ui/FigureCard.js';

/** Calls `onOpen(filter)` with the tracker's filter for the pressed count. */
export function FindingCounts({ openCount, overdueCount, onOpen }) {
  const { t } = useTranslation();
  return (
    <FigureRow>
      <FigureCard
        value={openCount}
        label={t('home.openFindings')}
        onPress={() => onOpen(DEFAULT_FINDING_FILTER)}
      />
      <FigureCard
        value={overdueCount}
        label={t('home.overduePlans')}
        tone={overdueCount > 0 ? 'danger' : undefined}
        onPress={() => onOpen({ ...DEFAULT_FINDING_FILTER, isOverdue: true })}
      />
    </FigureRow>
  );
}
