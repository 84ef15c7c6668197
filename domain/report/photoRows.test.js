import { expect, test } from 'vitest';

import { buildPhoto } from '../../test/builders.js';
import { listEmbeddedJpegs } from '../../test/report/html.js';
import { createFormatter } from './formatter.js';
import { html } from './html.js';
import { embedPhotos, renderPhotoRows } from './photoRows.js';

const formatter = createFormatter('en', '2027-01-07T09:41:00.000+01:00');

test.each([
  ['landscape', { width: 1600, height: 1200 }, [3, 3, 3, 1]],
  ['portrait', { width: 1200, height: 1600 }, [5, 5]],
  ['panoramic', { width: 1600, height: 200 }, [2, 2, 2, 2, 2]],
  ['very narrow', { width: 100, height: 1600 }, [5, 5]],
])('splits ten %s photos into rows', (_, size, expectedCounts) => {
  const photos = Array.from({ length: 10 }, () => buildPhoto(size));

  const rows = renderPhotoRows(formatter, photos, 'F1');

  expect(rows.map((row) => listEmbeddedJpegs(row.source).length)).toEqual(expectedCounts);
});

test('says in the caption of a marked copy, and of no other photo, that it is marked up', () => {
  const photos = [buildPhoto(), buildPhoto({ original: buildPhoto() })];

  const [row] = renderPhotoRows(formatter, photos, 'F1');

  const captions = row.source.match(/<figcaption>.*?<\/figcaption>/gs);
  expect(captions.map((caption) => caption.includes('Marked up'))).toEqual([false, true]);
});

test("embeds each photo's own data", () => {
  const photos = [buildPhoto(), buildPhoto()];
  const [row] = renderPhotoRows(formatter, photos, 'F1');
  const base64ByPhotoId = new Map().set(photos[1].id, 'BBBB').set(photos[0].id, 'AAAA');

  expect(listEmbeddedJpegs(embedPhotos(row.source, base64ByPhotoId))).toEqual(['AAAA', 'BBBB']);
});

test('leaves text that resembles a placeholder unchanged', () => {
  const { source } = html`<p>${'src="data:image/jpeg;base64,id"'}</p>`;

  expect(embedPhotos(source, new Map([['id', 'AAAA']]))).toBe(source);
});
