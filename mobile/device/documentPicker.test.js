import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));

const URI = 'file:///cache/DocumentPicker/1.csv';

beforeEach(() => getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null }));

test('returns null if the picker is cancelled', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('returns the size of a file whose provider reports none', async () => {
  const asset = { uri: URI, name: 'Almacén.csv', size: null };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickDocument()).toEqual({
    uri: URI,
    name: 'Almacén.csv',
    byteCount: 2048,
  });
});

test.each([
  'text/csv',
  'text/comma-separated-values',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/pdf',
])('offers a file of type %s', async (mimeType) => {
  await documentPicker.pickDocument();

  const [{ type: filters }] = getDocumentAsync.mock.lastCall;
  expect(mimeType).toMatch(new RegExp(`^(${filters.join('|').replaceAll('*', '.+')})$`));
});
