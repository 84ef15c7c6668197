import { createI18n, LANGUAGES } from '@rondalog/domain/i18n.js';
import { SKIP_REASONS } from '@rondalog/domain/import/parseChecklist.js';

import { formatImportRefusal } from './import.js';

describe.each(LANGUAGES)('in language %s', (language) => {
  const i18n = createI18n(language);

  test.each([
    ['import_old_format', /\.xls\b.*\.xlsx/],
    ['import_pdf', /PDF/],
    ['import_password_protected', /password|contraseña/],
    ['import_unsupported_format', /\.xlsx/],
    ['import_damaged', /damaged|dañado/],
    ['import_unclosed_quote', /\("\)/],
    ['import_empty', /empty|vacío/],
    ['import_not_utf8', /CSV UTF-8/],
    ['payload_too_large', /\d MB/],
    ['import_content_too_large', /10\D?000/],
    ['import_too_many_items', /1\D?000/],
    ['import_too_many_lines', /10\D?000/],
    ['import_sheet_not_found', /sheet|hoja/],
  ])('the message for %s matches %s', (code, expectedPattern) => {
    expect(formatImportRefusal(i18n.t, { code })).toMatch(expectedPattern);
  });

  test('a network error is not a refusal', () => {
    expect(formatImportRefusal(i18n.t, { code: 'network_unreachable' })).toBeNull();
  });

  test('each skip reason has a text', () => {
    const texts = i18n.getResource(language, 'translation', 'import.skipReasons');

    expect(Object.keys(texts).sort()).toEqual([...SKIP_REASONS].sort());
  });
});
