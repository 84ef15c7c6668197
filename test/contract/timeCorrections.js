import { beforeEach, describe, expect, test } from 'vitest';

import { listOutcomes } from '../pushes.js';
import { buildCompletionRecord, buildFindingRecord, buildPlanRecord } from '../records.js';
import { pullRecord, pushDraft } from './support.js';

const PAST_TIMESTAMP = '2025-01-07T09:41:00.000-03:30';
const FUTURE_TIMESTAMP = '2999-01-07T09:41:00.000-03:30';

function buildCompletionPush(draft, completedAt, fields) {
  return { inspections: [{ ...buildCompletionRecord(draft, { completedAt }), ...fields }] };
}

function buildFindingPush(draft, createdAt, fields) {
  return { findings: [buildFindingRecord(draft, { createdAt, ...fields })] };
}

function buildClosePush(draft, closedAt, fields) {
  const finding = buildFindingRecord(draft, { status: 'closed' });
  const closure = { closureNotes: 'Verified', closedBy: draft.inspectorId, closedAt, ...fields };
  return { findings: [finding], actionPlans: [buildPlanRecord(finding, closure)] };
}

export function describeTimeCorrections(api) {
  describe.each([
    ['correctedCompletedAt', 'completedAt', 'inspections', buildCompletionPush],
    ['correctedCreatedAt', 'createdAt', 'findings', buildFindingPush],
    ['correctedClosedAt', 'closedAt', 'actionPlans', buildClosePush],
  ])('%s', (correctionField, timeField, entityType, buildPush) => {
    let draft;

    beforeEach(async () => {
      ({ draft } = await pushDraft(api.supervisor));
    });

    async function pushAndPull(body) {
      await api.supervisor.push(body);
      return pullRecord(api.supervisor, entityType, body[entityType][0].id);
    }

    test(`is null for a past ${timeField}`, async () => {
      const record = await pushAndPull(buildPush(draft, PAST_TIMESTAMP));

      expect(record[correctionField]).toBeNull();
    });

    test(`is the time of receipt for a future ${timeField}`, async () => {
      const startMs = Date.now();

      const record = await pushAndPull(buildPush(draft, FUTURE_TIMESTAMP));

      expect(Date.parse(record[correctionField])).toBeGreaterThanOrEqual(startMs);
      expect(Date.parse(record[correctionField])).toBeLessThanOrEqual(Date.now());
    });

    test(`has the UTC offset of ${timeField}`, async () => {
      const record = await pushAndPull(buildPush(draft, FUTURE_TIMESTAMP));

      expect(record[correctionField]).toMatch(/-03:30$/);
    });

    test(`does not change ${timeField}`, async () => {
      const record = await pushAndPull(buildPush(draft, FUTURE_TIMESTAMP));

      expect(record[timeField]).toBe(FUTURE_TIMESTAMP);
    });

    test('is returned unchanged by a repeat of the push, which is applied', async () => {
      const body = buildPush(draft, FUTURE_TIMESTAMP);
      const record = await pushAndPull(body);

      const { data } = await api.supervisor.push(body);

      expect(new Set(listOutcomes(data))).toEqual(new Set(['applied']));
      expect(data.serverChanges[entityType]).toEqual([record]);
    });

    test('keeps its value in a record that is resent after a restore', async () => {
      const fields = { [correctionField]: PAST_TIMESTAMP };

      expect(await pushAndPull(buildPush(draft, FUTURE_TIMESTAMP, fields))).toMatchObject(fields);
    });

    test('is never later than the receipt, whatever value is pushed', async () => {
      const fields = { [correctionField]: '2998-01-07T09:41:00.000-03:30' };

      const record = await pushAndPull(buildPush(draft, FUTURE_TIMESTAMP, fields));

      expect(Date.parse(record[correctionField])).toBeLessThanOrEqual(Date.now());
    });

    test('cannot be added to a stored record', async () => {
      const body = buildPush(draft, PAST_TIMESTAMP);
      await api.supervisor.push(body);
      body[entityType][0][correctionField] = '2024-01-07T09:41:00.000-03:30';

      expect((await pushAndPull(body))[correctionField]).toBeNull();
    });
  });
}
