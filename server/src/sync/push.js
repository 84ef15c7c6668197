import { decidePush } from '@rondalog/domain/sync/decidePush.js';
import { parsePush } from '@rondalog/domain/sync/parsePush.js';

import { insertAuditEvents } from '../audit/auditEvents.js';
import { waitForStatements } from '../database/pipeline.js';
import { insertSignedIds } from '../inspections/signedRecords.js';
import { updateLastCompletions } from '../schedules/lastCompletions.js';
import { updatePauses } from '../schedules/pauses.js';
import { enqueuePush } from './pushQueue.js';
import { readStoredData } from './pushReads.js';
import { deleteAnswers, saveRecordsByType } from './syncedTables.js';
import { runTeamWrite } from './teamWrite.js';

async function writeDecision(teamWrite, decision, { user, stored }) {
  // An inspection that is new to the server has no stored answers.
  const finishedIds = decision.finishedInspectionIds.filter((id) => stored.inspections.has(id));
  await waitForStatements([
    saveRecordsByType(teamWrite, decision.writes),
    deleteAnswers(teamWrite, finishedIds),
    insertSignedIds(teamWrite, decision.signedIds),
    insertAuditEvents(teamWrite, decision.auditEvents, {
      userId: user.id,
      receivedAt: teamWrite.receivedAt,
    }),
    updateLastCompletions(teamWrite, decision.scheduleZoneIds),
  ]);
  await updatePauses(teamWrite, decision.pauseRelatedIds);
}

/**
 * Applies the push `body` of `user` in one transaction, which ends with the optional
 * `onWrite(teamWrite, { push, stored, writes })`. Returns `{ statusCode, reply }`.
 */
export function applyPush(manager, user, body, onWrite) {
  // Validation is the longest step, so it runs before the team row is locked.
  const push = parsePush(body);

  async function decideAndWrite(teamWrite, stored) {
    const { receivedAt, newCheckpointId } = teamWrite;
    const decision = decidePush({ user, push, stored, receivedAt });
    await writeDecision(teamWrite, decision, { user, stored });
    await onWrite?.(teamWrite, { push, stored, writes: decision.writes });
    return {
      statusCode: decision.statusCode,
      reply: { ...decision.reply, checkpointId: newCheckpointId, serverTime: receivedAt },
    };
  }

  const options = {
    teamId: user.teamId,
    checkpointId: body.checkpointId,
    readStored: (scope) => readStoredData(scope, push),
  };
  return enqueuePush(user.teamId, () => runTeamWrite(manager, options, decideAndWrite));
}
