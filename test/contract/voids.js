import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, listOutcomes } from '../pushes.js';
import {
  buildCompletionRecord,
  buildScheduleRecord,
  buildVoidRecord,
  editRecord,
} from '../records.js';
import { pullRecord, pushDraft } from './support.js';

export function describeVoids(api) {
  describe('voids', () => {
    let draft;
    let completion;
    let voidRecord;

    beforeEach(async () => {
      ({ draft } = await pushDraft(api.inspector));
      completion = buildCompletionRecord(draft, { completedAt: '2025-01-07T09:41:00.000+01:00' });
      voidRecord = buildVoidRecord(draft, api.supervisor.user);
    });

    function pushCompletion(record = completion) {
      return api.inspector.push({ inspections: [record] });
    }

    async function pushVoid(record = voidRecord, client = api.supervisor) {
      return listOutcomes((await client.push({ voids: [record] })).data);
    }

    test('a void is deferred while its inspection is a draft', async () => {
      expect(await pushVoid()).toEqual(['deferred']);
    });

    describe('of a completed inspection', () => {
      beforeEach(async () => {
        await pushCompletion();
      });

      test.each(['inspector', 'supervisor'])('its %s pulls it as it was pushed', async (role) => {
        await pushVoid();

        expect(await pullRecord(api[role], 'voids', draft.id)).toEqual(voidRecord);
      });

      test('another inspector does not pull it', async () => {
        await pushVoid();

        expect(await pullRecord(api.colleague, 'voids', draft.id)).toBeUndefined();
      });

      test('a refusal does not reveal it to another inspector', async () => {
        await pushVoid();

        const { data } = await api.colleague.push({ voids: [{ id: draft.id }, voidRecord] });

        expect([data.refused.length, data.serverChanges.voids]).toEqual([2, []]);
      });

      test('the inspection does not change', async () => {
        const expectedRecord = await pullRecord(api.inspector, 'inspections', draft.id);

        await pushVoid();

        expect(await pullRecord(api.inspector, 'inspections', draft.id)).toEqual(expectedRecord);
      });

      test('an inspector may not void their own inspection', async () => {
        const outcomes = await pushVoid(buildVoidRecord(draft, api.inspector.user), api.inspector);

        expect(outcomes).toEqual(['refused 403 supervisor_required']);
      });

      test("a supervisor may not void in another user's name", async () => {
        const outcomes = await pushVoid(buildVoidRecord(draft, api.inspector.user));

        expect(outcomes).toEqual(['refused 403 not_voider']);
      });

      test('a supervisor of another team does not reach it', async () => {
        await pushVoid(buildVoidRecord(draft, api.outsider.user), api.outsider);

        expect(await pullRecord(api.inspector, 'voids', draft.id)).toBeUndefined();
      });

      test.each([' ', 'x'.repeat(501)])(
        'a blank or overlong reason is invalid (%#)',
        async (reason) => {
          expect(await pushVoid({ ...voidRecord, reason })).toEqual(['refused 400 invalid_record']);
        },
      );

      test('a repeat is applied', async () => {
        await pushVoid();

        expect(await pushVoid()).toEqual(['applied']);
      });

      test('the first void wins over a later one', async () => {
        await pushVoid();

        const { data } = await api.supervisor.push({
          voids: [editRecord(voidRecord, { reason: 'Duplicate' })],
        });

        expect([listOutcomes(data), data.serverChanges.voids]).toEqual([
          ['conflicts second_void'],
          [voidRecord],
        ]);
      });

      test.each(ARRIVAL_ORDERS)(
        "a schedule's lastCompletedAt is that of the previous inspection, %s",
        async (_order, arrange) => {
          const completedAt = '2024-12-01T08:00:00.000+01:00';
          await pushCompletion(
            buildCompletionRecord({ ...draft, id: randomUUID() }, { completedAt }),
          );
          const schedule = buildScheduleRecord(draft);
          const pushSchedule = () => api.supervisor.push({ schedules: [schedule] });

          for (const push of arrange([pushSchedule, pushVoid])) {
            await push();
          }

          expect(await pullRecord(api.colleague, 'schedules', schedule.id)).toMatchObject({
            lastCompletedAt: completedAt,
          });
        },
      );
    });
  });
}
