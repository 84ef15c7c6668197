import { describe, expect, test } from 'vitest';

import { buildCompletedContent } from '../test/builders.js';
import { getReportFileName } from './fileNames.js';

function getFileName(siteName, zoneName = 'Dock') {
  const content = buildCompletedContent({ site: { name: siteName }, zone: { name: zoneName } });
  return getReportFileName(content);
}

test.each([
  ['Plant North', 'Plant-North-Dock-2027-01-07.pdf'],
  // remove-accents maps Ł to a lower-case l.
  ['Almacén Nº 2 / Łódź', 'Almacen-No-2-Lodz-Dock-2027-01-07.pdf'],
  ['../[A]: 50% #1?', 'A-50-1-Dock-2027-01-07.pdf'],
  ['Главный склад', 'Главный-склад-Dock-2027-01-07.pdf'],
  ['मुख्य गोदाम', 'मुख्य-गोदाम-Dock-2027-01-07.pdf'],
  ['🏭 ⚠️', 'Dock-2027-01-07.pdf'],
])('names a report of site %s', (siteName, expectedName) => {
  expect(getFileName(siteName)).toBe(expectedName);
});

test('uses the local date of signing', () => {
  const content = buildCompletedContent({ completedAt: '2027-01-09T23:30:00.000-08:00' });

  expect(getReportFileName(content)).toMatch(/-2027-01-09\.pdf$/);
});

test('leaves no double hyphen where a name is truncated', () => {
  expect(getFileName(`${'a'.repeat(41)} b`)).toBe(`${'a'.repeat(41)}-Dock-2027-01-07.pdf`);
});

describe.each(['a', 'ß', '工', '𠮷', '한'])('names of 80 times %s', (character) => {
  const fileName = getFileName(character.repeat(80), character.repeat(80));

  test('give at most 100 characters', () => {
    expect(fileName.length).toBeLessThanOrEqual(100);
  });

  test('give at most 255 bytes when decomposed', () => {
    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
  });

  test('keep whole letters of both names, and the date', () => {
    expect(fileName).toMatch(/^\p{L}+-\p{L}+-2027-01-07\.pdf$/u);
  });
});
