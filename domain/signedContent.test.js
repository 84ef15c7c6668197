import { createHash } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  buildAnsweredItem,
  buildFinding,
  buildPhoto,
  buildTeam,
  buildUser,
  SIGNATURE_STROKES,
} from '../test/builders.js';
import {
  addSignature,
  buildSignedContent,
  hashSignedContent,
  listSignedPhotos,
} from './signedContent.js';

function buildContent(overrides) {
  return buildSignedContent({
    inspection: {
      id: '4f9a2c71',
      type: 'walkthrough',
      templateId: 'template-1',
      templateName: 'Fire safety',
      templateVersion: 3,
      equipmentId: 'B-12',
      remarks: 'Night shift',
      startedAt: '2027-01-07T09:00:00.000+01:00',
      syncState: 'local',
    },
    team: buildTeam({ id: 'team-1', name: 'Acme' }),
    site: { id: 'site-1', name: 'Plant North', archived: false },
    zone: { id: 'zone-1', name: 'Boiler Room', archived: false },
    inspector: buildUser({ id: 'user-1', displayName: 'Ana Ruiz' }),
    items: [],
    findings: [],
    language: 'en',
    ...overrides,
  });
}

describe('buildSignedContent', () => {
  test('copies the names and details of the inspection, and no other field', () => {
    expect(buildContent()).toEqual({
      formatVersion: 1,
      inspectionId: '4f9a2c71',
      reportNumber: '20270107-4F9A2C',
      language: 'en',
      type: 'walkthrough',
      team: { id: 'team-1', name: 'Acme', logo: null },
      site: { id: 'site-1', name: 'Plant North' },
      zone: { id: 'zone-1', name: 'Boiler Room' },
      template: { id: 'template-1', name: 'Fire safety', version: 3 },
      inspector: { id: 'user-1', displayName: 'Ana Ruiz' },
      equipmentId: 'B-12',
      remarks: 'Night shift',
      startedAt: '2027-01-07T09:00:00.000+01:00',
      items: [],
      findings: [],
      stillOpenFindings: [],
    });
  });

  test('includes an item with its answer and photos, without its guidance', () => {
    const item = buildAnsweredItem({ comment: 'Checked', photos: [buildPhoto()] });
    const { guidance, ...expected } = item;

    expect(buildContent({ items: [item] }).items).toEqual([expected]);
  });

  test('does not change when a photo is uploaded', () => {
    const photo = buildPhoto();
    const item = buildAnsweredItem({ photos: [{ ...photo, uploadState: 'uploaded' }] });

    expect(buildContent({ items: [item] }).items[0].photos).toEqual([photo]);
  });

  test('does not change when a finding makes progress', () => {
    const finding = buildFinding({ status: 'open' });

    expect(buildContent({ findings: [{ ...finding, status: 'done' }] })).toEqual(
      buildContent({ findings: [finding] }),
    );
  });

  test('orders findings by severity', () => {
    const findings = [buildFinding({ severity: 'low' }), buildFinding({ severity: 'high' })];

    expect(buildContent({ findings }).findings).toMatchObject([
      { severity: 'high' },
      { severity: 'low' },
    ]);
  });
});

test('addSignature adds the signer, the strokes, the time and the time zone', () => {
  const content = buildContent();
  const signature = { signerName: 'Ana Ruiz', strokes: SIGNATURE_STROKES };
  const completion = { completedAt: '2027-01-07T09:41:00.000+01:00', timeZone: 'Europe/Madrid' };

  expect(addSignature(content, { ...signature, ...completion })).toEqual({
    ...content,
    ...completion,
    signature,
    representativeSignature: null,
  });
});

test('hashSignedContent is the SHA-256 of the UTF-8 bytes', () => {
  const signedContent = '{"site":"Almacén Nº 2 / Łódź 🔥"}';

  expect(hashSignedContent(signedContent)).toBe(
    createHash('sha256').update(signedContent).digest('hex'),
  );
});

test('listSignedPhotos gives the photos of findings before those of items', () => {
  const [itemPhoto, findingPhoto] = [buildPhoto(), buildPhoto()];
  const content = buildContent({
    items: [buildAnsweredItem({ photos: [itemPhoto] })],
    findings: [buildFinding({ photos: [findingPhoto] })],
  });

  expect(listSignedPhotos(content)).toEqual([findingPhoto, itemPhoto]);
});
