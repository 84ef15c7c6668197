import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 10;

/** Shows the first of `rows`, and more on request. `renderRow(row)` returns a keyed element. */
export function RankedRows({ rows, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount && (
        <Button
          variant="text"
          label={t('dashboard.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
