import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems } from '../../test/builders.js';
import { addTemplate, createTestContext } from '../../test/scenarios.js';
import { listActiveTemplates } from './templates.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listActiveTemplates', () => {
  test('sorts by name, ignoring case and accents', async () => {
    for (const name of ['Fire', 'Éclairage', 'boilers']) {
      await addTemplate(context, { name });
    }

    const templates = await listActiveTemplates(context.database);

    expect(templates.map((template) => template.name)).toEqual(['boilers', 'Éclairage', 'Fire']);
  });

  test('omits an inactive template', async () => {
    await addTemplate(context, { active: false });

    expect(await listActiveTemplates(context.database)).toEqual([]);
  });

  test('gives the latest version with its item count', async () => {
    const { id } = await addTemplate(context, { version: 1 });
    await addTemplate(context, { id, version: 2, items: buildItems([3, 4]) });

    expect(await listActiveTemplates(context.database)).toMatchObject([
      { version: 2, itemCount: 7 },
    ]);
  });
});
