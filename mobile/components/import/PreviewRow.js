import { isTooLongRow } from '@rondalog/domain/import/preview.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IMPORT_LIMITS } from '../../format/import.js';
import { joinParts } from '../../format/text.js';
import { ItemSummary } from '../template/ItemSummary.js';
import { OutlineCard } from '../template/OutlineCard.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { CardAction, CardActions } from '../ui/CardActions.js';
import { SectionHeading } from '../ui/SectionHeading.js';

const ICONS_BY_ROW_TYPE = {
  item: 'checkbox-outline',
  section: 'albums-outline',
  skipped: 'remove-circle-outline',
};

/** Offers the two types that the row does not have. */
function RowActions({ record: entry, onChangeType }) {
  const { t } = useTranslation();
  const otherTypes = Object.keys(ICONS_BY_ROW_TYPE).filter((rowType) => rowType !== entry.type);
  const getLabel = (rowType) =>
    entry.type === 'skipped' && rowType === 'item'
      ? t('import.rows.restore')
      : t(`import.rows.change.${rowType}`);
  return (
    <CardActions>
      {otherTypes.map((rowType) => (
        <CardAction
          key={rowType}
          icon={ICONS_BY_ROW_TYPE[rowType]}
          label={getLabel(rowType)}
          onPress={() => onChangeType(entry, rowType)}
        />
      ))}
    </CardActions>
  );
}

function SectionSummary({ section: { name, itemCount }, detail }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={name} />
      <AppText variant="secondary">
        {joinParts(detail, t('templates.items.count', { count: itemCount }))}
      </AppText>
    </View>
  );
}

function SkippedRowCard({ entry, label, onChangeType }) {
  const { t } = useTranslation();
  const tone = isTooLongRow(entry) ? 'warning' : undefined;
  return (
    <Card role="group" aria-label={label} tone={tone}>
      <AppText variant="label" tone={tone ?? 'neutral'}>
        {joinParts(label, t(`import.skipReasons.${entry.reason}`, IMPORT_LIMITS))}
      </AppText>
      <AppText numberOfLines={5}>{entry.text}</AppText>
      <RowActions record={entry} onChangeType={onChangeType} />
    </Card>
  );
}

/** Shows an `entry` of listOutlineEntries or listSkippedEntries. Calls `onChangeType(entry, rowType)`. */
export const PreviewRow = memo(function PreviewRow({ entry, isExpanded, onExpand, onChangeType }) {
  const { t } = useTranslation();
  if (entry.rowKey === undefined) {
    return (
      <Card tone="neutral">
        <SectionSummary section={entry} />
      </Card>
    );
  }
  const label = t('import.rows.number', { rowNumber: entry.rowNumber });
  if (entry.type === 'skipped') {
    return <SkippedRowCard entry={entry} label={label} onChangeType={onChangeType} />;
  }
  return (
    <OutlineCard
      record={entry}
      label={label}
      tone={entry.type === 'section' ? 'neutral' : undefined}
      ActionsComponent={RowActions}
      isExpanded={isExpanded}
      onExpand={onExpand}
      onChangeType={onChangeType}
    >
      {entry.type === 'section' ? (
        <SectionSummary section={entry} detail={label} />
      ) : (
        <ItemSummary item={entry} detail={label} />
      )}
    </OutlineCard>
  );
});
