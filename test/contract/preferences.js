import { describe, expect, test } from 'vitest';

import { readBody } from '../../dev/apiClient.js';
import { addMember, INVALID_REQUEST, INVALID_TOKEN } from './support.js';

const PATH = '/me/preferences';

export function describePreferences(api) {
  async function addSpanishMember() {
    const member = await addMember(api);
    await readBody(member.patch(PATH, { language: 'es' }));
    return member;
  }

  describe(PATH, () => {
    test('has no language at first', async () => {
      expect(await readBody(api.inspector.get(PATH))).toMatchObject({ language: null });
    });

    test('stores the language', async () => {
      const member = await addSpanishMember();

      expect(await readBody(member.get(PATH))).toMatchObject({ language: 'es' });
    });

    test.each(['en', null])('replaces the language with %s', async (language) => {
      const member = await addSpanishMember();

      expect(await readBody(member.patch(PATH, { language }))).toMatchObject({ language });
    });

    test('has every email switched on at first', async () => {
      const expected = { criticalFindingEmail: true, assignmentEmail: true, digestEmail: true };

      expect(await readBody(api.inspector.get(PATH))).toMatchObject(expected);
    });

    test('switches off one email and keeps the others on', async () => {
      const member = await addMember(api);

      await readBody(member.patch(PATH, { digestEmail: false }));

      const expected = { criticalFindingEmail: true, assignmentEmail: true, digestEmail: false };
      expect(await readBody(member.get(PATH))).toMatchObject(expected);
    });

    test('keeps a field that the request omits', async () => {
      const member = await addSpanishMember();

      expect(await readBody(member.patch(PATH, {}))).toMatchObject({ language: 'es' });
    });

    test("changes only the caller's preferences", async () => {
      const member = await addMember(api);

      await readBody(member.patch(PATH, { language: 'es', userId: api.inspector.user.id }));

      expect(await readBody(api.inspector.get(PATH))).toMatchObject({ language: null });
    });

    test.each([{ language: 'fr' }, { digestEmail: 'false' }])('refuses %j', async (changes) => {
      const response = await api.inspector.patch(PATH, changes);

      expect(response).toMatchObject(INVALID_REQUEST);
    });

    test.each(['get', 'patch'])('refuses an anonymous %s', async (method) => {
      const response = await api.anonymous[method](PATH);

      expect(response).toMatchObject(INVALID_TOKEN);
    });
  });
}
