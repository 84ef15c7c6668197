import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { readBody } from '../../dev/apiClient.js';
import { buildTemplate } from '../builders.js';
import { ARRIVAL_ORDERS, listOutcomes } from '../pushes.js';
import { buildCompletionRecord, buildScheduleRecord, editRecord } from '../records.js';
import { buildNewUser, pullRecord, pushDraft } from './support.js';

const COMPLETED_AT = '2025-01-07T09:41:00.000+01:00';

export function describeSchedules(api) {
  describe('schedules', () => {
    let draft;
    let site;
    let zone;
    let template;
    let schedule;

    beforeEach(async () => {
      ({ draft, site, zone } = await pushDraft(api.colleague));
      template = buildTemplate({ id: draft.templateId });
      await readBody(api.supervisor.push({ templates: [template] }));
      schedule = buildScheduleRecord(draft, { inspectorId: api.inspector.user.id });
    });

    async function pushSchedule(record = schedule, client = api.supervisor) {
      return listOutcomes((await client.push({ schedules: [record] })).data);
    }

    function pushCompletion(completedAt = COMPLETED_AT, draftChanges = {}) {
      const newDraft = { ...draft, id: randomUUID(), ...draftChanges };
      const inspections = [buildCompletionRecord(newDraft, { completedAt })];
      return readBody(api.colleague.push({ inspections }));
    }

    async function pullLastCompletedAt() {
      return (await pullRecord(api.inspector, 'schedules', schedule.id)).lastCompletedAt;
    }

    test('every member pulls a schedule as it was pushed', async () => {
      schedule.pauses = [{ fromDate: '2027-01-07', toDate: '2027-03-28' }];
      await pushSchedule();

      expect(await pullRecord(api.colleague, 'schedules', schedule.id)).toEqual(schedule);
    });

    test('an inspector may not push one', async () => {
      expect(await pushSchedule(schedule, api.inspector)).toEqual([
        'refused 403 supervisor_required',
      ]);
    });

    test('a member of another team cannot be its inspector', async () => {
      const outcomes = await pushSchedule({ ...schedule, inspectorId: api.outsider.user.id });

      expect(outcomes).toEqual(['refused 400 invalid_record']);
    });

    describe('pauses', () => {
      const OPEN_PAUSE = { fromDate: expect.any(String), toDate: null };

      async function pullPauses() {
        return (await pullRecord(api.inspector, 'schedules', schedule.id)).pauses;
      }

      test.each([
        ['site is archived', () => ({ sites: [editRecord(site, { archived: true })] })],
        ['zone is archived', () => ({ zones: [editRecord(zone, { archived: true })] })],
        [
          'template is deactivated',
          () => ({ templates: [editRecord(template, { active: false })] }),
        ],
      ])('one opens when its %s', async (_cause, buildRecords) => {
        await pushSchedule();

        await api.supervisor.push(buildRecords());

        expect(await pullPauses()).toEqual([OPEN_PAUSE]);
      });

      test.each(ARRIVAL_ORDERS)(
        'one opens for a deactivated inspector, %s',
        async (_order, arrange) => {
          const { id } = await readBody(api.supervisor.post('/users', buildNewUser()));
          schedule.inspectorId = id;
          const deactivateUser = () => api.supervisor.patch(`/users/${id}`, { active: false });

          for (const sendRequest of arrange([pushSchedule, deactivateUser])) {
            await sendRequest();
          }

          expect(await pullPauses()).toEqual([OPEN_PAUSE]);
        },
      );

      test('one ends when an inspector restores the zone', async () => {
        await pushSchedule();
        await api.inspector.push({ zones: [editRecord(zone, { archived: true }, 1)] });

        await api.inspector.push({ zones: [editRecord(zone, { archived: false }, 2)] });

        expect(await pullPauses()).toEqual([{ ...OPEN_PAUSE, toDate: expect.any(String) }]);
      });
    });

    describe('lastCompletedAt', () => {
      test.each(ARRIVAL_ORDERS)("has a colleague's completion, %s", async (_order, arrange) => {
        for (const push of arrange([pushSchedule, pushCompletion])) {
          await push();
        }

        expect(await pullLastCompletedAt()).toBe(COMPLETED_AT);
      });

      test('is the latest instant, whatever the UTC offsets and the order of arrival', async () => {
        await pushSchedule();
        await pushCompletion('2025-01-07T05:15:00.000-03:30');
        await pushCompletion(COMPLETED_AT);
        await pushCompletion('2025-01-08T06:00:00.000+23:00');

        expect(await pullLastCompletedAt()).toBe('2025-01-07T05:15:00.000-03:30');
      });

      test('ignores an inspection of another template', async () => {
        await pushSchedule();
        await pushCompletion(COMPLETED_AT, { templateId: randomUUID() });

        expect(await pullLastCompletedAt()).toBeNull();
      });

      test('is the time of receipt for a completion that is dated in the future', async () => {
        await pushSchedule();
        const { serverTime } = await pushCompletion('2999-01-01T00:00:00.000+00:00');

        const differenceMs = Date.parse(await pullLastCompletedAt()) - Date.parse(serverTime);

        expect(Math.abs(differenceMs)).toBeLessThan(60_000);
      });

      test('cannot be set by a push', async () => {
        await pushSchedule({ ...schedule, lastCompletedAt: COMPLETED_AT });

        expect(await pullLastCompletedAt()).toBeNull();
      });

      test('cannot be changed by a later edit', async () => {
        await pushSchedule();

        await pushSchedule(editRecord(schedule, { lastCompletedAt: COMPLETED_AT }));

        expect(await pullLastCompletedAt()).toBeNull();
      });

      test('survives, with no conflict, an edit that was made without it', async () => {
        await pushSchedule();
        await pushCompletion();

        const outcomes = await pushSchedule(editRecord(schedule, { interval: 'daily' }));

        expect([outcomes, await pullLastCompletedAt()]).toEqual([['applied'], COMPLETED_AT]);
      });

      test('follows a change of template', async () => {
        const templateId = randomUUID();
        await pushSchedule();
        await pushCompletion('2025-06-01T09:00:00.000+02:00');
        await pushCompletion(COMPLETED_AT, { templateId });

        await pushSchedule(editRecord(schedule, { templateId }));

        expect(await pullLastCompletedAt()).toBe(COMPLETED_AT);
      });
    });
  });
}
