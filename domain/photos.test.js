import { describe, expect, test } from 'vitest';

import { createI18n } from './i18n.js';
import { countFreePhotoSlots, formatPhotoOrigin } from './photos.js';

describe('countFreePhotoSlots', () => {
  test.each([
    [0, 0, 10],
    [9, 9, 1],
    [10, 10, 0],
    [0, 299, 1],
    [0, 300, 0],
  ])(
    'with %i on the owner and %i on the inspection is %i',
    (ownerPhotoCount, inspectionPhotoCount, expected) => {
      expect(countFreePhotoSlots({ ownerPhotoCount, inspectionPhotoCount })).toBe(expected);
    },
  );

  test('is 0 when two phones have exceeded a limit together', () => {
    expect(countFreePhotoSlots({ ownerPhotoCount: 12, inspectionPhotoCount: 305 })).toBe(0);
  });
});

describe('formatPhotoOrigin', () => {
  const { t } = createI18n('en');
  const takenAt = '2026-12-08T16:45:00.000+01:00';

  test('gives the time of a camera photo', () => {
    expect(formatPhotoOrigin(t, { captureSource: 'camera', takenAt })).toBe(
      'Taken 2026-12-08 16:45',
    );
  });

  test('marks a gallery photo and gives its own date', () => {
    expect(formatPhotoOrigin(t, { captureSource: 'gallery', takenAt })).toBe(
      'From the gallery, taken 2026-12-08 16:45',
    );
  });

  test('gives no date for a gallery photo that has none', () => {
    expect(formatPhotoOrigin(t, { captureSource: 'gallery', takenAt: null })).toBe(
      'From the gallery, date unknown',
    );
  });
});
