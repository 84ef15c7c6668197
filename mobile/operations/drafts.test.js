import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import {
  addFinding,
  addSiteWithZone,
  addTemplate,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  getTextField,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState, setFindingStatus } from '../../test/storedState.js';
import { getSetting } from '../database/settings.js';
import { upsertUsers } from '../database/users.js';
import { markUnansweredNotApplicable } from './answers.js';
import { deleteDraft } from './deleteDraft.js';
import { changeDraftZone, LAST_SITE_SETTING, startInspection } from './drafts.js';
import { saveFindingDraftFields } from './findingDrafts.js';
import { loadDraft } from './loadDraft.js';
import { createLocation, deleteLocation } from './locations.js';
import { commitText, saveTextDraft } from './textFields.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('startInspection', () => {
  test('creates an unsent draft with the type and version of its template', async () => {
    const location = await addSiteWithZone(context);
    const { id: templateId } = await addTemplate(context, { type: 'walkthrough', version: 3 });

    await startInspection(context, { inspectionId: context.createId(), templateId, ...location });

    expect(await listRows(context, 'inspections')).toMatchObject([
      {
        ...location,
        type: 'walkthrough',
        templateVersion: 3,
        inspectorId: context.userId,
        status: 'draft',
        startedAt: context.clock.getTimestamp(),
        syncState: 'local',
      },
    ]);
  });

  test('writes nothing at a second tap on Start', async () => {
    const draft = await startDraft(context);
    const previousState = await readStoredState(context);

    await startInspection(context, { ...draft, templateId: draft.template.id });

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('remembers the site for the next inspection', async () => {
    const { siteId } = await startDraft(context);

    expect(await getSetting(context.database, LAST_SITE_SETTING)).toBe(siteId);
  });

  test('copies all 1,000 items of the largest template, in order', async () => {
    const items = buildItems([300, 700], { guidance: 'Look behind it', photoRequired: true });

    const { inspectionId } = await startDraft(context, { items });

    expect((await loadDraft(context.database, inspectionId)).items).toMatchObject(items);
  });

  test('keeps its items when the template loses one, is reordered and is renamed', async () => {
    const { inspectionId, template, items } = await startDraft(context, { items: buildItems([3]) });
    const editedItems = [items[2], items[0]].map((item, order) => ({
      ...item,
      order,
      section: 'Renamed',
    }));

    await addTemplate(context, { ...template, name: 'Renamed', version: 2, items: editedItems });

    expect(await loadDraft(context.database, inspectionId)).toMatchObject({
      inspection: { templateName: template.name, templateVersion: 1 },
      items,
    });
  });

  test('refuses a zone of another site', async () => {
    const { siteId } = await addSiteWithZone(context);
    const { zoneId } = await addSiteWithZone(context, { siteName: 'Depot' });

    await expect(startDraft(context, { location: { siteId, zoneId } })).rejects.toThrow(
      'is not a zone of site',
    );
  });

  test('refuses a deleted zone', async () => {
    const location = await addSiteWithZone(context);
    await deleteLocation(context, { entityType: 'zones', id: location.zoneId });

    await expect(startDraft(context, { location })).rejects.toThrow('is not a zone of site');
  });
});

describe('changeDraftZone', () => {
  let draft;
  let zoneId;

  beforeEach(async () => {
    draft = await startDraft(context);
    zoneId = await createLocation(context, {
      entityType: 'zones',
      siteId: draft.siteId,
      name: 'Dock',
    });
  });

  test('moves the draft with its findings', async () => {
    await addFinding(context, draft);

    await changeDraftZone(context, { ...draft, zoneId });

    expect(await loadDraft(context.database, draft.inspectionId)).toMatchObject({
      inspection: { zoneId },
      findings: [{ zoneId }],
    });
  });

  test('leaves a closed finding as it is', async () => {
    await setFindingStatus(context, await addFinding(context, draft), 'closed');

    await changeDraftZone(context, { ...draft, zoneId });

    expect(await listRows(context, 'findings')).toMatchObject([{ zoneId: draft.zoneId }]);
  });

  test('refuses a zone of another site', async () => {
    const depot = await addSiteWithZone(context, { siteName: 'Depot' });

    await expect(changeDraftZone(context, { ...draft, zoneId: depot.zoneId })).rejects.toThrow(
      'is not a zone of site',
    );
  });
});

const DRAFT_EDITS = {
  'an answer': (draft) => answerItems(context, draft, ['na']),
  'marking the rest N/A': (draft) =>
    markUnansweredNotApplicable(context, { ...draft, sectionName: 'Section A' }),
  'a zone change': (draft) => changeDraftZone(context, draft),
  completion: (draft) => signDraft(context, draft),
  deletion: (draft) => deleteDraft(context, draft),
};

// These are kept even after the draft is finished: see ../sync/lateEdits.test.js.
const TYPED_EDITS = {
  'a keystroke': (draft) => saveTextDraft(context, { field: getTextField(draft), text: 'Late' }),
  remarks: (draft) => commitText(context, { field: getTextField(draft, 'remarks'), text: 'Late' }),
  'a new finding': (draft) => addFinding(context, draft),
  'a keystroke in a new finding': (draft) =>
    saveFindingDraftFields(context, {
      target: createFindingTarget(context, draft),
      fields: FINDING_FIELDS,
    }),
};

async function switchToColleague() {
  const colleague = buildUser();
  await upsertUsers(context.database, [colleague]);
  context.userId = colleague.id;
}

describe.each([
  ['a completed inspection', (draft) => signDraft(context, draft), DRAFT_EDITS],
  ['a deleted draft', (draft) => deleteDraft(context, draft), DRAFT_EDITS],
  ["a colleague's draft", switchToColleague, { ...DRAFT_EDITS, ...TYPED_EDITS }],
])('%s', (_, lockDraft, refusedEdits) => {
  test.each(Object.entries(refusedEdits))('refuses %s', async (_, editDraft) => {
    const draft = await startDraft(context);
    await answerItems(context, draft);
    await lockDraft(draft);

    await expect(editDraft(draft)).rejects.toMatchObject({ code: 'inspection_locked' });
  });
});
