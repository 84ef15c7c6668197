import fs from 'node:fs';

import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { hashSignedContent } from '@rondalog/domain/signedContent.js';
import { signedContentSchema } from '@rondalog/domain/sync/signedContentSchema.js';
import { describe, expect, test } from 'vitest';

import { getBodyText } from '../report/html.js';
import { getFixturePath, listReleases, readManifest } from './support/releases.js';

describe.each(listReleases())('the signed content of release %s', (release) => {
  const { contentHashes } = readManifest(release);

  function readSignedContent(name) {
    return fs.readFileSync(getFixturePath(release, 'signedContents', `${name}.json`), 'utf8');
  }

  function renderReportText(name) {
    const options = { contentHash: contentHashes[name], cssMargin: null };
    return getBodyText(renderReportLayout(JSON.parse(readSignedContent(name)), options));
  }

  describe.each(Object.keys(contentHashes))('%s.json', (name) => {
    test('matches its contentHash', () => {
      expect(hashSignedContent(readSignedContent(name))).toBe(contentHashes[name]);
    });

    test('passes the schema with every field', () => {
      const content = JSON.parse(readSignedContent(name));

      expect(signedContentSchema.parse(content)).toMatchObject(content);
    });

    test('renders a report with every item', () => {
      const { items } = JSON.parse(readSignedContent(name));
      const reportText = renderReportText(name);

      expect(items.filter((item) => reportText.includes(item.text))).toHaveLength(5);
    });
  });

  test.each([
    ['team', 'Fundición Ibérica'],
    ['site', 'Planta Logroño'],
    ['equipment ID', 'Caldera nº 2'],
    ['remarks', 'Turno de mañana 🔧'],
    ['comment', 'Quedan 0,4 m &lt;libres&gt;'],
    ['finding', 'Otra vez hay palés en la salida'],
    ['immediate action', 'Se avisó al almacén'],
    ['still-open finding', 'Señal caída junto al portón'],
    ['signer', 'Begoña Muñoz'],
    ['date', '2026-02-04'],
    ['representative', 'François Nuñez'],
    ["representative's statement", 'Presencié esta inspección.'],
  ])('the detailed report shows its %s', (_description, expectedText) => {
    expect(renderReportText('detailed')).toContain(expectedText);
  });
});
