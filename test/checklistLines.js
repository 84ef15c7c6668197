import { parseChecklist } from '@rondalog/domain/import/parseChecklist.js';
import { toRows } from '@rondalog/domain/import/rows.js';

import { toOutline } from './workbooks.js';

/** Parses `lines`, in which "|" separates the cells. */
export function parseLines(lines, options) {
  return parseChecklist(toRows(lines.map((line) => line.split('|'))), options);
}

export function getOutline(lines, options) {
  return toOutline(parseLines(lines, options));
}

export const OUTLINE = {
  Roof: ['Hatch is locked', 'Gutters are clear', 'Rail is firm'],
  Cellar: ['Pump runs', 'Floor is dry'],
};
export const ITEMS = Object.values(OUTLINE).flat();

/** Returns the lines of OUTLINE in a layout. Both functions get 1-based numbers. */
export function buildLayoutLines(formatSection, formatItem) {
  return Object.entries(OUTLINE).flatMap(([name, texts], sectionIndex) => [
    ...[formatSection(name, sectionIndex + 1)].flat(),
    ...texts.map((text, itemIndex) => formatItem(text, itemIndex + 1, sectionIndex + 1, name)),
  ]);
}
