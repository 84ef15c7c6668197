import { getCell, isFormField, isProse } from './cells.js';

export function classifyRows(rows, { headerRows, columns }) {
  const leads = rows.map((row) => {
    const textCell = getCell(row, columns.text);
    return textCell?.hasWords ? textCell : row.cells.find(isProse);
  });
  return rows.map((row, index) => {
    const lead = leads[index];
    const text = lead?.text ?? '';
    if (headerRows.has(row)) {
      return lead && lead.headingRole === null && lead.index <= columns.text
        ? { row, text, type: 'section' }
        : { row, text, type: 'skipped', reason: 'header' };
    }
    if (!lead || lead.index > columns.text) {
      return { row, text, type: 'skipped', reason: 'noText' };
    }
    if (isFormField(lead)) {
      return { row, text, type: 'skipped', reason: 'formField' };
    }
    const isSection =
      lead.index < columns.text || text.endsWith(':') || text === text.toUpperCase();
    return { row, text, type: isSection ? 'section' : 'item' };
  });
}
