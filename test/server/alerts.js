import { randomUUID } from 'node:crypto';

import { buildFindingRecord, buildPlanRecord, editRecord } from '../records.js';
import { createNotifiedTeam } from './notifications.js';

export const CRITICAL_FIELDS = { severity: 'critical', immediateAction: 'Closed the aisle' };

/** As createNotifiedTeam, with a critical `finding` that has not been pushed. */
export async function createAlertedTeam(server, overrides) {
  const team = await createNotifiedTeam(server, overrides);
  const finding = buildFindingRecord(team.buildDraft(), CRITICAL_FIELDS);

  /** Pushes `body` as the inspector, and waits for the first attempt of its jobs. */
  async function pushAndDeliver(body) {
    await team.push(team.inspector, body);
    await server.waitForDeliveries();
  }

  return {
    ...team,
    finding,
    pushAndDeliver,
    pushFinding: (changes, minuteCount) =>
      pushAndDeliver({ findings: [editRecord(finding, changes, minuteCount)] }),
    buildCriticalFindings: (length) =>
      Array.from({ length }, () => ({ ...finding, id: randomUUID() })),
  };
}

export function buildAssignment(finding, { id, displayName }) {
  return buildPlanRecord(finding, {
    responsible: displayName,
    responsibleUserId: id,
    correctiveAction: 'Paint a keep-clear area',
    dueDate: '2027-01-15',
  });
}
