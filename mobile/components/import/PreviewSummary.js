import { isTooLongRow } from '@rondalog/domain/import/preview.js';
import { groupItemsBySection } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IMPORT_LIMITS } from '../../format/import.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { Notice } from '../ui/Notice.js';

export function PreviewSummary({ checklist: { name, items, skippedRows }, children }) {
  const { t } = useTranslation();
  const sectionCount = groupItemsBySection(items).length;
  return (
    <Card style={layout.column}>
      {name !== null && <AppText variant="heading">{name}</AppText>}
      <View style={layout.wrappingRow}>
        <Chip tone="primary" label={t('templates.items.count', { count: items.length })} />
        <Chip tone="primary" label={t('import.preview.sectionCount', { count: sectionCount })} />
        <Chip
          tone="neutral"
          label={t('import.preview.skippedCount', { count: skippedRows.length })}
        />
      </View>
      {children}
    </Card>
  );
}

export function TooLongRowsNotice({ skippedRows }) {
  const { t } = useTranslation();
  const rows = skippedRows.filter(isTooLongRow);
  if (rows.length === 0) {
    return null;
  }
  const values = { ...IMPORT_LIMITS, count: rows.length, rowNumber: rows[0].rowNumber };
  return <Notice message={t('import.preview.tooLong', values)} />;
}
