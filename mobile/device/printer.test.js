import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const A4_PAPER = { width: 595.28, height: 841.89, margin: 36 };

function printHtml(html = '<p>Report</p>') {
  return printer.printToFile({ html, paper: A4_PAPER });
}

function getNativeOptions() {
  return printToFileAsync.mock.lastCall[0];
}

test('gives the URI of the PDF', async () => {
  expect(await printHtml()).toBe('file:///cache/Print/1.pdf');
});

test('prints the HTML on the given paper, in whole points', async () => {
  await printHtml('<p>Boiler Room</p>');

  expect(getNativeOptions()).toMatchObject({ html: '<p>Boiler Room</p>', width: 595, height: 842 });
});

test('sets all four margins, since iOS defaults each to 0', async () => {
  await printHtml();

  expect(getNativeOptions().margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
});

test('needs CSS margins on Android only', () => {
  expect(printer.usesCssMargins).toBe({ android: true, ios: false }[Platform.OS]);
});

test('ignores the system font scale', async () => {
  await printHtml();

  expect(getNativeOptions().textZoom).toBe(100);
});

test('accepts HTML at the size limit', async () => {
  await expect(printHtml('a'.repeat(MAX_REPORT_HTML_BYTES))).resolves.toMatch(/\.pdf$/);
});

test('rejects HTML over the size limit in UTF-8 bytes, which Android would drop', async () => {
  const html = `${'a'.repeat(MAX_REPORT_HTML_BYTES - 1)}é`;

  await expect(printHtml(html)).rejects.toThrow(`the limit is ${MAX_REPORT_HTML_BYTES}`);
});
