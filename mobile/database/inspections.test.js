import { getReportNumber } from '@rondalog/domain/inspections.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems } from '../../test/builders.js';
import {
  addFinding,
  addSiteWithZone,
  answerItems,
  createTestContext,
  getTextField,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { deleteDraft } from '../operations/deleteDraft.js';
import { deleteFindings } from '../operations/findings.js';
import { renameLocation } from '../operations/locations.js';
import { commitText } from '../operations/textFields.js';
import {
  getInspection,
  getOldestInspectionTime,
  listInspections,
  setCurrentSectionIndex,
} from './inspections.js';

const FIRST_PAGE = { limit: 30, offset: 0 };

let context;
let location;

beforeEach(async () => {
  context = await createTestContext();
  location = await addSiteWithZone(context);
});

function startDraftAt(timestamp) {
  context.clock.setTime(timestamp);
  return startDraft(context, { location });
}

async function completeDraft(draft, signature) {
  await answerItems(context, draft);
  await signDraft(context, draft, signature);
}

function listFirstPage() {
  return listInspections(context.database, {}, FIRST_PAGE);
}

async function listIds(filter, page = FIRST_PAGE) {
  return (await listInspections(context.database, filter, page)).map((row) => row.id);
}

describe('a row of listInspections', () => {
  test('names the site, the zone and the template', async () => {
    await startDraft(context, { location });

    expect(await listFirstPage()).toMatchObject([
      { siteName: 'Plant North', zoneName: 'Boiler Room', templateName: 'Test checklist' },
    ]);
  });

  test('counts the answers of a draft, but not a cleared one', async () => {
    const draft = await startDraft(context, { location, items: buildItems([10]) });
    await answerItems(context, draft, ['compliant', 'compliant', 'noncompliant', 'na']);
    await answerItems(context, draft, [null]);

    expect(await listFirstPage()).toMatchObject([{ answeredCount: 3, itemCount: 10 }]);
  });

  test('counts the answers of a completed inspection', async () => {
    const draft = await startDraft(context, {
      location,
      items: buildItems([4], { required: false }),
    });
    await answerItems(context, draft, ['compliant', 'noncompliant', 'na']);
    await signDraft(context, draft);

    expect(await listFirstPage()).toMatchObject([{ answeredCount: 3, itemCount: 4 }]);
  });

  test('counts findings, but not a deleted one', async () => {
    const draft = await startDraft(context, { location });
    await addFinding(context, draft);
    const { findingId } = await addFinding(context, draft);
    await deleteFindings(context, { findingIds: [findingId] });

    expect(await listFirstPage()).toMatchObject([{ findingCount: 1 }]);
  });
});

describe('listInspections', () => {
  test('puts the newest first, dating a completed inspection by its completion', async () => {
    const completed = await startDraftAt('2027-01-05T09:00:00.000+01:00');
    const draft = await startDraftAt('2027-01-06T09:00:00.000+01:00');
    context.clock.setTime('2027-01-07T09:00:00.000+01:00');
    await completeDraft(completed);

    expect(await listIds({})).toEqual([completed.inspectionId, draft.inspectionId]);
  });

  test('pages through inspections of the same instant with no gap or repeat', async () => {
    const first = await startDraft(context, { location });
    const second = await startDraft(context, { location });

    expect(await listIds({}, { limit: 1, offset: 0 })).toEqual([second.inspectionId]);
    expect(await listIds({}, { limit: 1, offset: 1 })).toEqual([first.inspectionId]);
  });

  test('omits a deleted draft', async () => {
    await deleteDraft(context, await startDraft(context, { location }));

    expect(await listIds({})).toEqual([]);
  });

  test('filters by status', async () => {
    const draft = await startDraft(context, { location });
    await completeDraft(await startDraft(context, { location }));

    expect(await listIds({ status: 'draft' })).toEqual([draft.inspectionId]);
  });

  test('filters by site', async () => {
    const draft = await startDraft(context, { location });
    await startDraft(context, { location: await addSiteWithZone(context, { siteName: 'Depot' }) });

    expect(await listIds({ siteId: location.siteId })).toEqual([draft.inspectionId]);
  });

  test.each([
    ['alone', () => ({})],
    ['with the status', () => ({ status: 'draft' })],
    ['with the site', () => ({ siteId: location.siteId })],
  ])('filters by inspector, %s', async (_, getFilter) => {
    const draft = await startDraft(context, { location });
    await startDraft({ ...context, userId: context.createId() }, { location });

    const ids = await listIds({ ...getFilter(), inspectorId: context.userId });

    expect(ids).toEqual([draft.inspectionId]);
  });

  test('filters by local date, including both ends of the range', async () => {
    await startDraftAt('2027-01-05T23:59:59.999-08:00');
    const first = await startDraftAt('2027-01-06T00:00:00.000-08:00');
    const last = await startDraftAt('2027-01-07T23:59:59.999-08:00');
    await startDraftAt('2027-01-08T00:00:00.000-08:00');

    const ids = await listIds({ fromDate: '2027-01-06', toDate: '2027-01-07' });

    expect(ids).toEqual([last.inspectionId, first.inspectionId]);
  });
});

describe('the search of listInspections', () => {
  let inspection;

  beforeEach(async () => {
    await startDraft(context, { location });
    const names = { siteName: 'Almacén Nº 2 / Łódź', zoneName: 'Loading Dock' };
    const draft = await startDraft(context, { location: await addSiteWithZone(context, names) });
    await commitText(context, { field: getTextField(draft, 'equipmentId'), text: 'FLT-07' });
    await completeDraft(draft, { signerName: 'Iñigo Pérez' });
    inspection = await getInspection(context.database, draft.inspectionId);
  });

  test.each([
    ['the site, ignoring case and accents', 'ALMACEN lodz'],
    ['part of the zone', 'dock'],
    ['the equipment ID', 'flt-07'],
    ['the signer', 'inigo'],
    ['words from the template and the zone together', 'checklist loading'],
  ])('matches %s', async (_, searchQuery) => {
    expect(await listIds({ searchQuery })).toEqual([inspection.id]);
  });

  test('matches the report number', async () => {
    expect(await listIds({ searchQuery: getReportNumber(inspection) })).toEqual([inspection.id]);
  });

  test('matches the new name of a renamed site', async () => {
    await renameLocation(context, { entityType: 'sites', id: inspection.siteId, name: 'Depot' });

    expect(await listIds({ searchQuery: 'depot' })).toEqual([inspection.id]);
  });

  test('needs every word in one inspection', async () => {
    expect(await listIds({ searchQuery: 'dock north' })).toEqual([]);
  });

  test.each(['%', '_', "'"])('treats %s as an ordinary character', async (searchQuery) => {
    expect(await listIds({ searchQuery })).toEqual([]);
  });
});

describe('getOldestInspectionTime', () => {
  test('is null with no inspections', async () => {
    expect(await getOldestInspectionTime(context.database)).toBeNull();
  });

  test('is the time of the oldest inspection that is not deleted', async () => {
    await deleteDraft(context, await startDraftAt('2026-10-01T09:00:00.000+02:00'));
    await startDraftAt('2026-11-01T09:00:00.000+01:00');
    await startDraftAt('2026-12-01T09:00:00.000+01:00');

    expect(await getOldestInspectionTime(context.database)).toBe('2026-11-01T09:00:00.000+01:00');
  });
});

test('setCurrentSectionIndex changes no other column', async () => {
  const { inspectionId } = await startDraft(context, { location });
  const previous = await getInspection(context.database, inspectionId);

  await setCurrentSectionIndex(context.database, inspectionId, 2);

  expect(await getInspection(context.database, inspectionId)).toEqual({
    ...previous,
    currentSectionIndex: 2,
  });
});
