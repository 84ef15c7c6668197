import { createI18n } from '@rondalog/domain/i18n.js';

import { AppError } from '../errors.js';
import { formatError } from './errors.js';

const { t } = createI18n('en');
const storageFullError = new Error('write failed: ENOSPC (No space left on device)');

function buildPhotoError(cause, count = 1) {
  return new AppError('photos_not_saved', 'Failed to attach', { cause, details: { count } });
}

test('fills the message of an error’s code with its details', () => {
  const error = new AppError('duplicate_name', 'Same name', { details: { name: 'R&D <2>' } });

  expect(formatError(t, error)).toBe('“R&D <2>” already exists. Choose another name.');
});

test('hides the technical message of an unexpected error', () => {
  expect(formatError(t, new TypeError('item is undefined'))).toBe(t('errors.unexpected'));
});

test('gives the general message for a code that a newer server sends', () => {
  expect(formatError(t, new AppError('new_code', 'Status 409'))).toBe(t('errors.unexpected'));
});

test('names a full disk that is the cause of another error', () => {
  const error = new Error('Failed to move the file', { cause: storageFullError });

  expect(formatError(t, error)).toBe(t('errors.storageFull'));
});

describe('photos that were not added', () => {
  test('are counted', () => {
    expect(formatError(t, buildPhotoError(storageFullError, 3))).toMatch(
      /^3 photos were not added/,
    );
  });

  test.each([
    ['a full disk', storageFullError, /storage is full/],
    ['a decoding error', new Error('Unsupported format'), /may not be a picture/],
    ['a locked inspection', new AppError('inspection_locked', 'Not a draft'), /is completed/],
  ])('have the reason for %s', (_name, cause, expectedReason) => {
    expect(formatError(t, buildPhotoError(cause))).toMatch(expectedReason);
  });
});
