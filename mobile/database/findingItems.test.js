import { beforeEach, describe, expect, test } from 'vitest';

import {
  addTemplate,
  answerItems,
  createTestContext,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { getFindingItem } from './findingItems.js';

let context;
let draft;
let finding;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  finding = { inspectionId: draft.inspectionId, itemId: draft.items[1].id };
});

function storeItemText(text, templateId = draft.template.id) {
  return addTemplate(context, {
    ...draft.template,
    id: templateId,
    items: [{ ...draft.items[1], text }],
  });
}

function readItem() {
  return getFindingItem(context.database, finding);
}

test('a finding without an item has none', async () => {
  finding.itemId = null;

  expect(await readItem()).toBeNull();
});

test("a draft's item does not follow its template", async () => {
  await storeItemText('Edited');

  expect(await readItem()).toMatchObject({ text: 'Item 2', order: 1 });
});

describe('the item of a completed inspection', () => {
  beforeEach(async () => {
    await answerItems(context, draft);
    await signDraft(context, draft);
    await storeItemText('Edited');
  });

  test('is the signed one', async () => {
    expect(await readItem()).toMatchObject({ text: 'Item 2', order: 1 });
  });

  test("is its own template's until the signed content is downloaded", async () => {
    await storeItemText('Edited in a copy', context.createId());
    await context.database.run('DELETE FROM signedContents');

    expect(await readItem()).toEqual({ text: 'Edited', order: null });
  });
});

describe('the item of an inspection that is not on the phone', () => {
  beforeEach(() => {
    finding.inspectionId = context.createId();
  });

  test('has the text on which the templates agree', async () => {
    await storeItemText('Item 2', context.createId());

    expect(await readItem()).toEqual({ text: 'Item 2', order: null });
  });

  test('has its last text after it is removed from the template', async () => {
    await addTemplate(context, { ...draft.template, items: [draft.items[0]] });

    expect(await readItem()).toEqual({ text: 'Item 2', order: null });
  });

  test('is unknown if two templates give it different texts', async () => {
    await storeItemText('Edited in a copy', context.createId());

    expect(await readItem()).toBeNull();
  });
});
