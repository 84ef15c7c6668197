import { DAY_MS, SECOND_MS } from '@rondalog/domain/units.js';
import { getUtcOffsetMs } from '@rondalog/domain/utcOffsets.js';

import { CELL_STYLES } from './xlsxParts.js';

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// Markup, what XML cannot hold or would normalize, and an underscore that would start an escape.
const ESCAPED_PATTERN = /[&<>]|[^\t\n -\uFFFD]|_(?=x[0-9A-Fa-f]{1,4}_)/g;
// Any white space other than single spaces between words. On every cell, xml:space adds half to the file.
const COLLAPSIBLE_SPACE_PATTERN = /^ | $| {2}|[\t\n]/;

function escapeCharacter(character) {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${code}_`;
}

function toSerialDate(epochMs) {
  return (epochMs - SERIAL_EPOCH_MS) / DAY_MS;
}

function toCellNumber(type, value, timeZone) {
  switch (type) {
    case 'timestamp': {
      // A spreadsheet program would round 59.999 seconds up to the next minute.
      const epochMs = Math.floor(Date.parse(value) / SECOND_MS) * SECOND_MS;
      // A cell has no UTC offset.
      return toSerialDate(epochMs + getUtcOffsetMs(timeZone, epochMs));
    }
    case 'date':
      return toSerialDate(Date.parse(value));
    case 'percentage':
      return value / 100;
    default:
      return value;
  }
}

function estimateLineCount(text, columnWidth) {
  return text
    .split('\n')
    .reduce((count, line) => count + 1 + Math.floor(line.length / columnWidth), 0);
}

/**
 * Returns the cell of `value` in `column`, without its position. `lineCount` estimates its height, and
 * a timestamp is shown in the IANA `timeZone`.
 */
export function buildCell({ type, width }, value, timeZone) {
  const style = `s="${CELL_STYLES.indexOf(type)}"`;
  if (type !== 'text' && type !== 'heading') {
    const number = toCellNumber(type, value, timeZone);
    return { value, lineCount: 1, xmlAfterReference: `${style}><v>${number}</v></c>` };
  }
  const text = value.replace(ESCAPED_PATTERN, escapeCharacter);
  const spaceAttribute = COLLAPSIBLE_SPACE_PATTERN.test(value) ? ' xml:space="preserve"' : '';
  return {
    value,
    lineCount: estimateLineCount(value, width),
    xmlAfterReference: `${style} t="inlineStr"><is><t${spaceAttribute}>${text}</t></is></c>`,
  };
}

/** Returns the XML of a result of buildCell at `reference`, such as B7. */
export function formatCell(reference, cell) {
  return `<c r="${reference}" ${cell.xmlAfterReference}`;
}
