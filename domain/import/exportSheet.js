import { createI18n } from '../i18n.js';
import { snapshotItems } from '../templates.js';

// Widths are in characters.
const COLUMN_WIDTHS = { section: 28, text: 60, guidance: 60, required: 14, photoRequired: 18 };
const LINE_HEIGHT_POINTS = 15;
// Excel's limit.
const MAX_ROW_HEIGHT_POINTS = 409;

// The text format keeps "=SUM(A1)" or "1-2" as typed, also when the cell is edited later.
const CELL_STYLE = {
  type: String,
  format: '@',
  wrap: true,
  alignVertical: 'top',
  fontFamily: 'Calibri',
  fontSize: 11,
};

function toCell(value) {
  return { ...CELL_STYLE, value };
}

function toHeadingCell(value) {
  return { ...toCell(value), fontWeight: 'bold' };
}

/** Returns the cells of `values`, tall enough for their text: LibreOffice does not fit these rows. */
function toItemRow(values) {
  const lineCounts = Object.values(COLUMN_WIDTHS).map((width, index) =>
    values[index].split('\n').reduce((sum, line) => sum + Math.floor(line.length / width) + 1, 0),
  );
  const height = Math.min(Math.max(...lineCounts) * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS);
  return values.map((value) => ({ ...toCell(value), height }));
}

/** Returns `template` as a sheet for write-excel-file, with headings in `language`. */
export function toExportSheet(template, language) {
  const { t } = createI18n(language);
  const formatYesNo = (isTrue) => (isTrue ? t('workbook.yes') : t('workbook.no'));
  const headRows = [
    [toHeadingCell(t('workbook.name')), toCell(template.name)],
    [toHeadingCell(t('workbook.type')), toCell(t(`terms.inspectionType.${template.type}`))],
    [],
    Object.keys(COLUMN_WIDTHS).map((column) => toHeadingCell(t(`workbook.columns.${column}`))),
  ];
  const itemRows = snapshotItems(template.items).map((item) =>
    toItemRow([
      item.section,
      item.text,
      item.guidance ?? '',
      formatYesNo(item.required),
      formatYesNo(item.photoRequired),
    ]),
  );
  return {
    sheet: t('workbook.sheetName'),
    data: [...headRows, ...itemRows],
    columns: Object.values(COLUMN_WIDTHS).map((width) => ({ width })),
    stickyRowsCount: headRows.length,
  };
}
