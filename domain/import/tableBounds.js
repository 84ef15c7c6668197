// Finds where a table's items start and end, between a form's title block and its closing block.

// The share of a table's items that can be taken for its closing block.
const MAX_CLOSING_RATIO = 0.3;

/** Returns true if `entry` is an item that looks like most others, which have `markerStyle`. */
function matchesItemStyle({ type, line, isCertain }, markerStyle) {
  if (type !== 'item') {
    return false;
  }
  if (isCertain || (markerStyle !== null && line.markerStyle === markerStyle)) {
    return true;
  }
  return (
    line.isInTextColumn && (markerStyle === null || line.isQuestion || line.markerStyle !== null)
  );
}

function continuesTable(entry, previousEntry) {
  if (entry.type !== 'item') {
    return entry.type === 'section' || entry.reason === 'header';
  }
  const isAdjacent = entry.row.rowNumber === previousEntry.row.rowNumber + 1;
  return !entry.line.isOutdented && (isAdjacent || previousEntry.type !== 'item');
}

/** Returns true if the first entry after `index` that is not a header is an item. */
function isFollowedByItem(entries, index) {
  let nextIndex = index + 1;
  while (entries[nextIndex]?.reason === 'header') {
    nextIndex += 1;
  }
  return entries[nextIndex]?.type === 'item';
}

/** Returns the index of the first empty signature or comment field after the last section. */
function findClosingFieldIndex(entries) {
  const itemIndexes = entries.flatMap((entry, index) => (entry.type === 'item' ? index : []));
  const lastSectionIndex = entries.findLastIndex(
    (entry, index) => entry.type === 'section' && isFollowedByItem(entries, index),
  );
  const minIndex = Math.max(
    itemIndexes[Math.floor(itemIndexes.length * (1 - MAX_CLOSING_RATIO)) - 1] ?? 0,
    itemIndexes.findLast((index) => entries[index].isCertain || entries[index].line.isQuestion) ??
      itemIndexes[0],
    lastSectionIndex,
  );
  const fieldIndex = entries.findIndex(
    ({ reason, text }, index) =>
      index > minIndex && reason === 'formField' && !/: \p{L}/u.test(text),
  );
  return fieldIndex === -1 ? entries.length : fieldIndex;
}

function findEndIndex(entries, lastMatchIndex) {
  let endIndex = lastMatchIndex + 1;
  while (endIndex < entries.length && continuesTable(entries[endIndex], entries[endIndex - 1])) {
    endIndex += 1;
  }
  const tableEntries = entries.slice(0, Math.min(endIndex, findClosingFieldIndex(entries)));
  return tableEntries.findLastIndex((entry) => entry.type === 'item') + 1;
}

/** Returns `entries` with those before and after the items skipped. Most items have `markerStyle`. */
export function skipRowsOutsideTable(entries, markerStyle) {
  const isMatchingItem = (entry) => matchesItemStyle(entry, markerStyle);
  const startIndex = entries.findIndex(isMatchingItem);
  if (startIndex === -1) {
    return entries;
  }
  const endIndex = findEndIndex(entries, entries.findLastIndex(isMatchingItem));
  const firstSectionIndex = entries.findIndex(
    ({ type, reason }) => type === 'section' || reason === 'header',
  );
  const isInSection = (entry, index) =>
    firstSectionIndex !== -1 && index > firstSectionIndex && entry.line.isInTextColumn;

  return entries.map((entry, index) => {
    if (index < startIndex && entry.type === 'item' && !isInSection(entry, index)) {
      return { ...entry, type: 'skipped', reason: 'aboveTable' };
    }
    if (index >= endIndex && entry.type !== 'skipped') {
      return { ...entry, type: 'skipped', reason: 'belowTable' };
    }
    return entry;
  });
}
