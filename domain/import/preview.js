import { groupRecordsBy } from '../collections.js';
import { MAX_ITEMS_PER_TEMPLATE } from '../limits.js';

function toEntry(type, row) {
  return { ...row, type, id: `${type}/${row.rowKey}` };
}

/**
 * Returns the sections and items of a result of parseChecklist as one list. Each entry has a unique
 * `id` and a `type`. A section that comes from a column has no `rowKey`.
 */
export function listOutlineEntries({ items, sectionRows }) {
  const itemsBySection = groupRecordsBy(
    items.map((item, index) => toEntry('item', { ...item, number: index + 1 })),
    'section',
  );
  const headingsByName = groupRecordsBy(
    sectionRows.map((row) => toEntry('section', row)),
    'name',
  );
  const sectionNames = new Set([...itemsBySection.keys(), ...headingsByName.keys()]);
  return [...sectionNames].flatMap((name) => {
    const sectionItems = itemsBySection.get(name) ?? [];
    const headings = headingsByName.get(name) ?? [{ type: 'section', id: `name/${name}`, name }];
    return [
      ...headings.map((heading) => ({ ...heading, itemCount: sectionItems.length })),
      ...sectionItems,
    ];
  });
}

export function isTooLongRow({ reason }) {
  return reason === 'textTooLong';
}

/** Returns an entry for each skipped row. Those that are too long come first: they may be items. */
export function listSkippedEntries({ skippedRows }) {
  return [
    ...skippedRows.filter(isTooLongRow),
    ...skippedRows.filter((row) => !isTooLongRow(row)),
  ].map((row) => toEntry('skipped', row));
}

/** Returns why `checklist` cannot become a template: 'noItems', 'tooManyItems' or null. */
export function getImportBlocker({ items }) {
  if (items.length === 0) {
    return 'noItems';
  }
  return items.length > MAX_ITEMS_PER_TEMPLATE ? 'tooManyItems' : null;
}

/** Returns a spreadsheet's name for the 0-based `columnIndex`: A, B, ..., Z, AA, ... */
export function getColumnLetters(columnIndex) {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const prefixIndex = Math.floor(columnIndex / letters.length) - 1;
  return (
    (prefixIndex < 0 ? '' : getColumnLetters(prefixIndex)) + letters[columnIndex % letters.length]
  );
}

/** Returns `choices` with `role` in `columnIndex`, or in none if null. A column has one role. */
export function assignColumn(choices, role, columnIndex) {
  const otherChoices = Object.entries(choices).filter(
    ([, index]) => index === null || index !== columnIndex,
  );
  return { ...Object.fromEntries(otherChoices), [role]: columnIndex };
}
