import * as limits from '@rondalog/domain/limits.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildAnsweredItem, buildFinding, buildPhoto } from '../../test/builders.js';
import { getBodyText, listEmbeddedJpegs } from '../../test/report/html.js';
import { storeCompletedInspection } from '../../test/report/inspections.js';
import {
  addFinding,
  addPhotos,
  addTemplate,
  answerItems,
  createTestContext,
  FINDING_FIELDS,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { getInspection } from '../database/inspections.js';
import { getSignedContent } from '../database/signedContents.js';
import { saveFinding } from './findings.js';
import { generateReport } from './generateReport.js';
import { renameLocation } from './locations.js';
import { getPhotoPath } from './mediaFiles.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function generateHtml(inspection) {
  await generateReport(context, inspection);
  return context.printer.printJobs.at(-1).html;
}

async function startAnsweredDraft() {
  const draft = await startDraft(context);
  await answerItems(context, draft);
  return draft;
}

describe('signed content', () => {
  test('shows the time of a changed answer, and names the zone', async () => {
    context.clock.setTime('2027-01-07T09:14:00.000+01:00');
    const draft = await startAnsweredDraft();
    context.clock.setTime('2027-01-07T09:20:00.000+01:00');
    await answerItems(context, draft, ['na']);
    await signDraft(context, draft);

    const text = getBodyText(await generateHtml(draft));

    expect(text).toContain('Item 1 N/A 2027-01-07 09:20');
    expect(text).toContain('Time zone Europe/Madrid (UTC+01:00)');
  });

  test.each([
    ['after the clocks change', '2027-04-01T12:00:00.000+02:00', 'Europe/Madrid'],
    ['in New York', '2027-01-09T12:00:00.000-05:00', 'America/New_York'],
  ])('is identical when regenerated %s', async (_, timestamp, timeZone) => {
    const draft = await startAnsweredDraft();
    await signDraft(context, draft);
    const originalHtml = await generateHtml(draft);

    context.clock.setTime(timestamp, timeZone);

    expect(await generateHtml(draft)).toBe(originalHtml);
  });

  test('is identical after the site, the template and a finding are edited', async () => {
    const draft = await startAnsweredDraft();
    const target = await addFinding(context, draft);
    await signDraft(context, draft);
    const originalHtml = await generateHtml(draft);

    await renameLocation(context, { entityType: 'sites', id: draft.siteId, name: 'Plant South' });
    await addTemplate(context, { id: draft.template.id, name: 'Renamed', version: 2 });
    await saveFinding(context, { target, fields: { ...FINDING_FIELDS, severity: 'low' } });

    expect(await generateHtml(draft)).toBe(originalHtml);
  });

  test("shows the inspection's content hash", async () => {
    const draft = await startAnsweredDraft();
    await signDraft(context, draft);
    const { contentHash } = await getInspection(context.database, draft.inspectionId);

    expect(await generateHtml(draft)).toContain(`(SHA-256): ${contentHash}`);
  });

  test.each([
    ['2026-12-08T16:30:00.000+01:00', 'From the gallery, taken 2026-12-08 16:30'],
    [null, 'From the gallery, date unknown'],
  ])('marks a gallery photo whose EXIF time is %s', async (takenAt, expectedCaption) => {
    const draft = await startAnsweredDraft();
    await addPhotos(context, getAnswerOwner(draft), { captureSource: 'gallery', takenAt });
    await signDraft(context, draft);

    expect(getBodyText(await generateHtml(draft))).toContain(expectedCaption);
  });
});

describe('missing photo files', () => {
  let draft;
  let findingPhoto;
  let itemPhoto;

  beforeEach(async () => {
    draft = await startAnsweredDraft();
    await addFinding(context, draft, { severity: 'low', photoCount: 1 });
    await addFinding(context, draft, { severity: 'medium' });
    await addPhotos(context, getAnswerOwner(draft, 1), { count: 2 });
    await signDraft(context, draft);
    const content = await getSignedContent(context.database, draft.inspectionId);
    [findingPhoto, itemPhoto] = listSignedPhotos(content);
    await context.fileStorage.deleteFile(getPhotoPath(context.userId, findingPhoto.id));
    await context.fileStorage.deleteFile(getPhotoPath(context.userId, itemPhoto.id));
  });

  test('are listed with the number of their finding or item', async () => {
    await expect(generateReport(context, draft)).rejects.toMatchObject({
      code: 'photos_missing',
      details: {
        missingPhotos: [
          { photoId: findingPhoto.id, itemNumber: null, findingNumber: 2 },
          { photoId: itemPhoto.id, itemNumber: 2, findingNumber: null },
        ],
      },
    });
  });

  test('prevent printing', async () => {
    await expect(generateReport(context, draft)).rejects.toThrow();

    expect(context.printer.printJobs).toEqual([]);
  });
});

describe('print copies', () => {
  const JPEG_HEADER_BYTES = 1200;

  /** Returns content at every limit, in the character whose escaped form is the longest. */
  function buildLargestContent() {
    const buildText = (length) => '"'.repeat(length);
    const items = Array.from({ length: limits.MAX_ITEMS_PER_TEMPLATE }, (_, order) =>
      buildAnsweredItem({
        order,
        section: String(order).padEnd(limits.MAX_NAME_LENGTH, '"'),
        text: buildText(limits.MAX_ITEM_TEXT_LENGTH),
        comment: buildText(limits.MAX_COMMENT_LENGTH),
        photos: order < limits.MAX_PHOTOS_PER_INSPECTION ? [buildPhoto()] : [],
      }),
    );
    const findings = items.slice(0, limits.MAX_FINDINGS_PER_INSPECTION).map((item) =>
      buildFinding({
        itemId: item.id,
        description: buildText(limits.MAX_DESCRIPTION_LENGTH),
        immediateAction: buildText(limits.MAX_IMMEDIATE_ACTION_LENGTH),
      }),
    );
    return { items, findings, remarks: buildText(limits.MAX_LONG_TEXT_LENGTH) };
  }

  /** Makes the copy of the photo at each index take `getBytesPerPixel(index)`. */
  function stubResizer(getBytesPerPixel) {
    const resizedUris = new Set();
    context.imageResizer.resizeToBase64 = async (uri, { maxEdge: width }) => {
      resizedUris.add(uri);
      const height = Math.ceil(width * 0.75);
      const byteCount = JPEG_HEADER_BYTES + width * height * getBytesPerPixel(resizedUris.size - 1);
      return { base64: 'A'.repeat(byteCount), width, height };
    };
  }

  test.each([
    ['all photos', () => 4],
    ['the last 20 photos', (index) => (index >= 280 ? 4 : 0.02)],
    ['alternate photos', (index) => (index % 2 === 1 ? 4 : 0.02)],
  ])('fit the largest report when %s are incompressible', async (_, getBytesPerPixel) => {
    const inspection = await storeCompletedInspection(context, buildLargestContent());
    stubResizer(getBytesPerPixel);

    const html = await generateHtml(inspection);

    expect(listEmbeddedJpegs(html)).toHaveLength(300);
    expect(Buffer.byteLength(html)).toBeLessThanOrEqual(limits.MAX_REPORT_HTML_BYTES);
  });

  test('are made one at a time', async () => {
    const item = buildAnsweredItem({ photos: [buildPhoto(), buildPhoto()] });
    const inspection = await storeCompletedInspection(context, { items: [item] });
    const { resizeToBase64 } = context.imageResizer;
    const events = [];
    context.imageResizer.resizeToBase64 = (uri, options) => {
      events.push('start');
      return resizeToBase64(uri, options).finally(() => events.push('end'));
    };

    await generateReport(context, inspection);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  test('prevent printing if a photo cannot be decoded', async () => {
    const items = [buildAnsweredItem({ photos: [buildPhoto()] })];
    const inspection = await storeCompletedInspection(context, { items }, ['not a JPEG']);

    await expect(generateReport(context, inspection)).rejects.toThrow('unsupported image format');

    expect(context.printer.printJobs).toEqual([]);
  });
});
