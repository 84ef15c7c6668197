import { listOutlineEntries, listSkippedEntries } from '@rondalog/domain/import/preview.js';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList } from 'react-native';

import { layout } from '../../styles/layout.js';
import { RENDER_WINDOW_SIZE } from '../../styles/theme.js';
import { ChoiceGroup } from '../form/ChoiceGroup.js';
import { EmptyState } from '../ui/EmptyState.js';
import { PreviewRow } from './PreviewRow.js';
import { PreviewSummary, TooLongRowsNotice } from './PreviewSummary.js';

/** Lists the items or the skipped rows of `checklist` below its summary, which holds `children`. */
export function PreviewList({ checklist, onChangeRowType, children }) {
  const { t } = useTranslation();
  const [view, setView] = useState('items');
  const [expandedId, setExpandedId] = useState(null);
  const entries = useMemo(
    () => (view === 'items' ? listOutlineEntries(checklist) : listSkippedEntries(checklist)),
    [view, checklist],
  );
  const changeRowType = useCallback(
    ({ rowKey, rowNumber }, rowType) => {
      setExpandedId(null);
      onChangeRowType(rowKey, rowType);
      AccessibilityInfo.announceForAccessibility(
        t(`import.rows.changed.${rowType}`, { rowNumber }),
      );
    },
    [onChangeRowType, t],
  );

  return (
    <FlatList
      data={entries}
      renderItem={({ item: entry }) => (
        <PreviewRow
          entry={entry}
          isExpanded={entry.id === expandedId}
          onExpand={setExpandedId}
          onChangeType={changeRowType}
        />
      )}
      ListHeaderComponent={
        <>
          <PreviewSummary checklist={checklist}>{children}</PreviewSummary>
          <TooLongRowsNotice skippedRows={checklist.skippedRows} />
          <ChoiceGroup
            label={t('import.preview.view')}
            options={[
              {
                value: 'items',
                label: t('import.preview.items', { total: checklist.items.length }),
              },
              {
                value: 'skipped',
                label: t('import.preview.skipped', { total: checklist.skippedRows.length }),
              },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      }
      ListHeaderComponentStyle={layout.column}
      ListEmptyComponent={
        <EmptyState icon="list-outline" message={t(`import.preview.empty.${view}`)} />
      }
      contentContainerStyle={layout.scrollContent}
      // A picker in the header has a search field.
      keyboardShouldPersistTaps="handled"
      windowSize={RENDER_WINDOW_SIZE}
    />
  );
}
