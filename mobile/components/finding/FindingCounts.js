import { DEFAULT_FINDING_FILTER } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';
import { FigureCard, FigureRow } from '../ui/FigureCard.js';
import { Icon } from '../ui/Icon.js';

/** Calls `onOpen(filter)` with the tracker's filter for the pressed count. */
export function FindingCounts({ openCount, overdueCount, closableCount, onOpen }) {
  const { t } = useTranslation();
  return (
    <>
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
      {closableCount > 0 && (
        <LinkCard
          tone="success"
          onPress={() => onOpen({ ...DEFAULT_FINDING_FILTER, status: 'done' })}
        >
          <Icon name="checkmark-done" tone="success" />
          <AppText variant="heading" style={layout.fill}>
            {t('home.readyToClose', { count: closableCount })}
          </AppText>
        </LinkCard>
      )}
    </>
  );
}
