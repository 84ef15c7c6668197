import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../ui/SectionHeading.js';
import { FindingCard } from './FindingCard.js';

const MAX_CARD_COUNT = 3;

/** The most severe `findings` of listUntrackedHazards. Renders nothing without any. */
export function UntrackedHazards({ findings, today }) {
  const { t } = useTranslation();
  if (findings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('earlier.untrackedHeading', { findingCount: findings.length })} />
      {findings.slice(0, MAX_CARD_COUNT).map((finding) => (
        <FindingCard key={finding.id} finding={finding} today={today} />
      ))}
    </>
  );
}
