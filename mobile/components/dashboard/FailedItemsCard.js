import { useTranslation } from 'react-i18next';

import { useSignedContent } from '../../hooks/downloads.js';
import { ExpandableRows } from '../ui/ExpandableRows.js';
import { BarRow } from './BarRow.js';
import { ChartCard } from './ChartCard.js';

function FailedItemRow({ item: { itemId, text, failureCount, latestFailure }, maxCount, onOpen }) {
  const { t } = useTranslation();
  const heading = t('common.labeledValue', { label: t('terms.answer.noncompliant'), value: text });
  return (
    <BarRow
      label={text}
      value={t('dashboard.failed.count', { count: failureCount })}
      detail={latestFailure.templateName}
      fraction={failureCount / maxCount}
      tone="primary"
      onPress={() => onOpen({ listType: 'inspections', failedItemId: itemId }, heading)}
    />
  );
}

/** Takes the item's text from a signed content, which the phone downloads once if it lacks it. */
function SignedItemRow({ item, ...rowProps }) {
  const { t } = useTranslation();
  const content = useSignedContent(item.latestFailure).data;
  const signedItem = content?.items.find(({ id }) => id === item.itemId);
  const text = signedItem?.text ?? t('dashboard.failed.removedItem');
  return <FailedItemRow item={{ ...item, text }} {...rowProps} />;
}

export function FailedItemsCard({ dashboard: { scope, failedItems }, onOpen }) {
  const { t } = useTranslation();

  function renderRow(item) {
    const Row = item.text === null ? SignedItemRow : FailedItemRow;
    return (
      <Row key={item.itemId} item={item} maxCount={failedItems[0].failureCount} onOpen={onOpen} />
    );
  }

  return (
    <ChartCard
      title={t('dashboard.failed.title')}
      description={t('dashboard.failed.description')}
      period={scope.period}
      isEmpty={failedItems.length === 0}
      emptyMessage={t('dashboard.failed.empty')}
    >
      <ExpandableRows rows={failedItems} renderRow={renderRow} />
    </ChartCard>
  );
}
