import { toSearchText } from '../text.js';
import { getCell, hasItemFlags } from './cells.js';

/** Returns `entries` with each section that has no item of its own skipped. */
export function skipEmptySections(entries) {
  const keptEntries = entries.filter((entry) => entry.type !== 'skipped');
  const emptySections = new Set(
    keptEntries.filter(
      (entry, index) => entry.type === 'section' && keptEntries[index + 1]?.type !== 'item',
    ),
  );
  return entries.map((entry) =>
    emptySections.has(entry) ? { ...entry, type: 'skipped', reason: 'emptySection' } : entry,
  );
}

/**
 * Returns `entries`, each with the name of its `section`. A repeated section row starts a new
 * section, with a number added to its name. A repeated value in the section column does not.
 */
export function assignSections(entries, defaultSectionName) {
  const namesBySearchText = new Map();
  const repeatCounts = new Map();
  let section = null;
  let lastColumnValue = null;

  /** Returns the first name that was registered with the same `searchText`. */
  function registerName(name, searchText = toSearchText(name)) {
    if (!namesBySearchText.has(searchText)) {
      namesBySearchText.set(searchText, name);
    }
    return namesBySearchText.get(searchText);
  }

  function createUniqueName(name) {
    const searchText = toSearchText(name);
    let uniqueName = name;
    while (namesBySearchText.has(toSearchText(uniqueName))) {
      repeatCounts.set(searchText, (repeatCounts.get(searchText) ?? 1) + 1);
      uniqueName = `${name} ${repeatCounts.get(searchText)}`;
    }
    return registerName(uniqueName);
  }

  return entries.map((entry) => {
    const columnValue = getCell(entry.row, entry.columns.section)?.line;
    const isItemRow = entry.type === 'item' || ['userChoice', 'textTooLong'].includes(entry.reason);
    if (entry.type === 'section') {
      const name = entry.text.replace(/ ?:$/, '');
      section = name === columnValue ? registerName(name) : createUniqueName(name);
    } else if (isItemRow && columnValue && columnValue !== lastColumnValue) {
      // In an export, names that differ only in accents are two sections.
      section = hasItemFlags(entry.row, entry.columns)
        ? registerName(columnValue, columnValue.toLowerCase())
        : registerName(columnValue);
    } else if (entry.type === 'item') {
      section ??= registerName(defaultSectionName);
    }
    if (isItemRow || entry.type === 'section') {
      lastColumnValue = columnValue ?? lastColumnValue;
    }
    return { ...entry, section };
  });
}
