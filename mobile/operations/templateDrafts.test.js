import { EMPTY_ITEM_FIELDS } from '@rondalog/domain/templateDrafts.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import { addTemplate, createTestContext } from '../../test/scenarios.js';
import { captureAuditEvents, listRows, readStoredState } from '../../test/storedState.js';
import { getTemplate } from '../database/templates.js';
import {
  deleteItem,
  moveItem,
  saveItem,
  saveSection,
  saveTemplateDetails,
} from './editTemplateDraft.js';
import { loadSectionsWithItems, loadTemplateOutline } from './loadTemplateDraft.js';
import {
  closeTemplateDraft,
  createTemplateDraft,
  duplicateTemplate,
  openTemplateDraft,
  saveTemplateDraft,
} from './templateDrafts.js';
import { setTemplateActive } from './templates.js';

const ITEM_FIELDS = { ...EMPTY_ITEM_FIELDS, text: 'Guards are fitted' };

let context;
let template;
let templateId;

async function openNewTemplate(sectionSizes) {
  template = await addTemplate(context, { items: buildItems(sectionSizes) });
  templateId = await openTemplateDraft(context, { templateId: template.id });
}

function renameDraft(name) {
  return saveTemplateDetails(context, { templateId, fields: { name, type: template.type } });
}

function storeServerCopy(fields) {
  return addTemplate(context, { ...template, updatedAt: '2027-01-02T00:00:00.000Z', ...fields });
}

function readTemplate() {
  return getTemplate(context.database, templateId);
}

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
  await openNewTemplate([3, 2]);
});

describe('saveTemplateDraft', () => {
  test('writes one AuditEvent for all the edits', async () => {
    const events = await captureAuditEvents(context, async () => {
      await renameDraft('Boilers');
      await deleteItem(context, { templateId, itemId: template.items[0].id });
      await saveTemplateDraft(context, { templateId });
    });

    expect(events).toMatchObject([{ fieldChanges: { version: { oldValue: 1, newValue: 2 } } }]);
  });

  test('refuses an empty section', async () => {
    const sectionId = context.createId();
    await saveSection(context, { templateId, sectionId, fields: { name: 'Roof' } });

    expect(await saveTemplateDraft(context, { templateId })).toEqual({ status: 'invalid' });
  });

  test('refuses two sections with one name', async () => {
    const [, { id: sectionId }] = await loadSectionsWithItems(context.database, templateId);
    await saveSection(context, { templateId, sectionId, fields: { name: 'SECTION A' } });

    expect(await saveTemplateDraft(context, { templateId })).toEqual({ status: 'invalid' });
  });

  test.each([
    ['a blank text', { text: ' ' }],
    ['a text of 301 characters', { text: 'x'.repeat(301) }],
    ['a guidance of 2,001 characters', { guidance: 'x'.repeat(2001) }],
  ])('refuses an item with %s', async (_, fields) => {
    await saveItem(context, { templateId, itemId: template.items[0].id, fields });

    expect(await saveTemplateDraft(context, { templateId })).toEqual({ status: 'invalid' });
  });

  test('makes no version for a change of outer spaces', async () => {
    await renameDraft(` ${template.name} `);

    await saveTemplateDraft(context, { templateId });

    expect(await readTemplate()).toMatchObject({ version: 1, syncState: 'synced' });
  });

  test('leaves a newer version alone if the draft holds no change', async () => {
    await storeServerCopy({ name: 'Newer', version: 2 });

    expect(await saveTemplateDraft(context, { templateId })).toEqual({ status: 'saved' });
    expect(await readTemplate()).toMatchObject({ name: 'Newer', version: 2 });
  });

  test('reports a conflict for other content under the same version number', async () => {
    await renameDraft('Boilers');
    await storeServerCopy({ name: 'Newer' });

    expect(await saveTemplateDraft(context, { templateId })).toMatchObject({ status: 'conflict' });
  });

  test('reports a conflict again if another version follows the confirmed one', async () => {
    await renameDraft('Boilers');
    const { updatedAt: replacedUpdatedAt } = await storeServerCopy({ name: 'Newer', version: 2 });
    await storeServerCopy({ name: 'Newest', version: 3, updatedAt: '2027-01-03T00:00:00.000Z' });

    const result = await saveTemplateDraft(context, { templateId, replacedUpdatedAt });

    expect(result).toMatchObject({ status: 'conflict', template: { version: 3 } });
  });

  test('keeps a deactivation that arrived meanwhile, with no conflict', async () => {
    await renameDraft('Boilers');
    await storeServerCopy({ active: false });

    await saveTemplateDraft(context, { templateId });

    expect(await readTemplate()).toMatchObject({ name: 'Boilers', version: 2, active: false });
  });
});

describe('closeTemplateDraft', () => {
  test('deletes a draft whose edits were reverted', async () => {
    await renameDraft('Boilers');
    await renameDraft(template.name);

    await closeTemplateDraft(context, { templateId });

    expect(await readStoredState(context)).toMatchObject({
      templateDrafts: [],
      templateDraftBases: [],
      templateDraftSections: [],
      templateDraftItems: [],
    });
  });

  test('keeps a draft whose only change is an empty section', async () => {
    await saveSection(context, {
      templateId,
      sectionId: context.createId(),
      fields: { name: 'Roof' },
    });

    await closeTemplateDraft(context, { templateId });

    expect(await listRows(context, 'templateDraftSections')).toHaveLength(3);
  });
});

test('openTemplateDraft replaces an unedited draft with the latest version', async () => {
  await storeServerCopy({ name: 'Newer', version: 2 });

  await openTemplateDraft(context, { templateId });

  expect(await loadTemplateOutline(context.database, templateId)).toMatchObject({
    name: 'Newer',
    isOutdated: false,
  });
});

test('createTemplateDraft keeps given items whole, also invalid ones', async () => {
  const text = 'x'.repeat(301);

  const draftId = await createTemplateDraft(context, {
    items: [{ ...ITEM_FIELDS, section: '', text }],
  });

  expect(await loadSectionsWithItems(context.database, draftId)).toMatchObject([
    { name: '', items: [{ text }] },
  ]);
});

test('duplicateTemplate gives the items new ids', async () => {
  const copyId = await duplicateTemplate(context, { templateId, name: 'Copy' });
  await saveTemplateDraft(context, { templateId: copyId });

  const { items } = await getTemplate(context.database, copyId);

  expect(new Set([...items, ...template.items].map((item) => item.id)).size).toBe(10);
});

test('moveItem finds its position after a deletion in the target section', async () => {
  const [section] = await loadSectionsWithItems(context.database, templateId);
  await deleteItem(context, { templateId, itemId: template.items[0].id });

  await moveItem(context, {
    templateId,
    itemId: template.items[4].id,
    sectionId: section.id,
    targetIndex: 1,
  });

  const [{ items }] = await loadSectionsWithItems(context.database, templateId);
  expect(items.map((item) => item.text)).toEqual(['Item 2', 'Item 5', 'Item 3']);
});

describe('saveItem, with 1,000 items', () => {
  beforeEach(() => openNewTemplate([1000]));

  test('writes one row', async () => {
    const countChangedRows = async () =>
      (await context.database.queryOne('SELECT total_changes() AS rowCount')).rowCount;
    await renameDraft('Boilers');
    const previousRowCount = await countChangedRows();

    await saveItem(context, { templateId, itemId: template.items[500].id, fields: ITEM_FIELDS });

    expect(await countChangedRows()).toBe(previousRowCount + 1);
  });

  test('refuses a new item', async () => {
    const ids = { templateId, sectionId: context.createId(), itemId: context.createId() };

    await expect(saveItem(context, { ...ids, fields: ITEM_FIELDS })).rejects.toMatchObject({
      code: 'template_item_limit',
    });
  });
});

test.each(
  [createTemplateDraft, openTemplateDraft, saveTemplateDraft, setTemplateActive].map(
    (operation) => [operation.name, operation],
  ),
)('%s refuses an inspector', async (_name, operation) => {
  await context.database.run("UPDATE users SET role = 'inspector'");

  await expect(operation(context, { templateId })).rejects.toMatchObject({
    code: 'supervisor_required',
  });
});
