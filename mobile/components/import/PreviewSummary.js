import { isTooLongRow } from '@rondalog/domain/importPreview.js';
import { groupItemsBySection } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';

import { IMPORT_LIMITS } from '../../format/import.js';
import { joinParts } from '../../format/text.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';

export function PreviewSummary({ checklist: { name, items, skippedRows }, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      {name !== null && <AppText variant="heading">{name}</AppText>}
      <AppText>
        {joinParts(
          t('templates.items.count', { count: items.length }),
          t('import.preview.sectionCount', { count: groupItemsBySection(items).length }),
          t('import.preview.skippedCount', { count: skippedRows.length }),
        )}
      </AppText>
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
