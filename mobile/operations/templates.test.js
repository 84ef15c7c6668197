import { beforeEach, expect, test } from 'vitest';

import { buildItem, buildTemplate, buildUser } from '../../test/builders.js';
import { createTestContext } from '../../test/scenarios.js';
import { captureAuditEvents, readStoredState } from '../../test/storedState.js';
import { getTemplate } from '../database/templates.js';
import { upsertUsers } from '../database/users.js';
import { saveTemplate, setTemplateActive } from './templates.js';

const supervisor = buildUser({ role: 'supervisor' });
const { id: templateId, name, type, items } = buildTemplate();

let context;

const saveChanges = (changes) =>
  saveTemplate(context, { templateId, fields: { name, type, items, ...changes } });
const deactivateTemplate = () => setTemplateActive(context, { templateId, active: false });
const getStoredTemplate = () => getTemplate(context.database, templateId);

beforeEach(async () => {
  context = await createTestContext({ user: supervisor });
  await saveChanges({});
});

test('a new template is version 1, active and unsent', async () => {
  expect(await getStoredTemplate()).toMatchObject({
    name,
    items,
    version: 1,
    active: true,
    syncState: 'local',
  });
});

test('a change gives the next version, whose items keep their ids', async () => {
  await saveChanges({ items: [items[1]] });

  expect(await getStoredTemplate()).toMatchObject({
    version: 2,
    items: [{ id: items[1].id, order: 0 }],
  });
});

test('the AuditEvent of a change holds the new items', async () => {
  const [event] = await captureAuditEvents(context, () => saveChanges({ items: [items[0]] }));

  expect(JSON.parse(event.fieldChanges.items.newValue)).toEqual([items[0]]);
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
  ['a repeated item id', { items: [items[0], buildItem({ id: items[0].id })] }],
])('a template with %s is refused', async (_, changes) => {
  await expect(saveChanges(changes)).rejects.toMatchObject({ name: 'ZodError' });
});

test.each([
  ['save', () => saveChanges({ name: 'Renamed' })],
  ['deactivate', deactivateTemplate],
])('an inspector cannot %s a template', async (_, editTemplate) => {
  await upsertUsers(context.database, [{ ...supervisor, role: 'inspector' }]);

  await expect(editTemplate()).rejects.toMatchObject({ code: 'supervisor_required' });
});
