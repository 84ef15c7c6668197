import { beforeEach, expect, test } from 'vitest';

import { buildTemplate, buildUser } from '../../test/builders.js';
import { createTestContext, reviseTemplate } from '../../test/scenarios.js';
import { captureAuditEvents, readStoredState } from '../../test/storedState.js';
import { getTemplate } from '../database/templates.js';
import { createTemplateDraft, saveTemplateDraft } from './templateDrafts.js';
import { setTemplateActive } from './templates.js';

const supervisor = buildUser({ role: 'supervisor' });
const fields = buildTemplate();

let context;
let templateId;
let template;

const saveChanges = (changes) => reviseTemplate(context, template, changes);
const deactivateTemplate = () => setTemplateActive(context, { templateId, active: false });
const getStoredTemplate = () => getTemplate(context.database, templateId);

beforeEach(async () => {
  context = await createTestContext({ user: supervisor });
  templateId = await createTemplateDraft(context, fields);
  await saveTemplateDraft(context, { templateId });
  template = await getStoredTemplate();
});

test('a new template is version 1, active and unsent', () => {
  expect(template).toMatchObject({
    name: fields.name,
    items: fields.items.map((item) => ({ ...item, id: expect.any(String) })),
    version: 1,
    active: true,
    syncState: 'local',
  });
});

test('a change gives the next version, whose items keep their ids', async () => {
  await saveChanges({ deletedItemIds: [template.items[0].id] });

  expect(await getStoredTemplate()).toMatchObject({
    version: 2,
    items: [{ id: template.items[1].id, order: 0 }],
  });
});

test('the AuditEvent of a change holds the new items', async () => {
  const [event] = await captureAuditEvents(context, () =>
    saveChanges({ deletedItemIds: [template.items[1].id] }),
  );

  expect(JSON.parse(event.fieldChanges.items.newValue)).toEqual([template.items[0]]);
});

test('saving the same fields writes nothing', async () => {
  const previousState = await readStoredState(context);

  await saveChanges({});

  expect(await readStoredState(context)).toEqual(previousState);
});

test('deactivation keeps the version', async () => {
  await deactivateTemplate();

  expect(await getStoredTemplate()).toMatchObject({ active: false, version: 1 });
});

test.each([
  ['a blank name', { name: ' ' }],
  ['no items', { items: [] }],
])('a template with %s is refused', async (_, changes) => {
  templateId = await createTemplateDraft(context, { ...fields, ...changes });

  expect(await saveTemplateDraft(context, { templateId })).toEqual({ status: 'invalid' });
});
