import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 10;

/**
 * Shows the first of `rows`, and more on request. `renderRow(row)` returns a keyed element. A row is
 * always shown if the optional `isPinned(row)` is true.
 */
export function ExpandableRows({ rows, renderRow, isPinned }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const shownRows = rows.filter((row, index) => index < rowCount || isPinned?.(row));
  return (
    <>
      {shownRows.map(renderRow)}
      {rows.length > shownRows.length && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
