import { applyAnswerValue } from '@rondalog/domain/answers.js';
import { buildStillOpenEvent } from '@rondalog/domain/audit.js';
import { applySeenOpenAt } from '@rondalog/domain/findings.js';
import { listStillOpenLinks } from '@rondalog/domain/signedContent.js';

import { insertAuditEvents } from '../database/auditEvents.js';
import { listEarlierFindings, setLastSeenOpenAt } from '../database/earlierFindings.js';
import { getFinding } from '../database/findings.js';
import { AppError } from '../errors.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft } from './drafts.js';
import { runEdit } from './edits.js';

async function assertLinkable(edit, { inspectionId, itemId, findingId }) {
  const findings = await listEarlierFindings(edit, await getEditableDraft(edit, inspectionId));
  if (!findings.some((finding) => finding.id === findingId && finding.itemId === itemId)) {
    throw new AppError(
      'finding_not_open',
      `Finding ${findingId} is not an unclosed finding of item ${itemId} in the draft's zone`,
    );
  }
}

/** Answers the item as noncompliant, linked to the earlier finding `findingId`. Returns the answer. */
export function linkStillOpenFinding(context, { inspectionId, itemId, findingId }) {
  return runEdit(context, async (edit) => {
    await assertLinkable(edit, { inspectionId, itemId, findingId });
    return updateAnswer(edit, { inspectionId, itemId }, (answer) => ({
      ...applyAnswerValue(answer, 'noncompliant', edit.timestamp),
      stillOpenFindingId: findingId,
    }));
  });
}

/** Removes the link of the item's answer, and keeps its value. Returns the answer. */
export function unlinkStillOpenFinding(context, { inspectionId, itemId }) {
  return runEdit(context, (edit) =>
    updateAnswer(edit, { inspectionId, itemId }, (answer) => ({
      ...answer,
      stillOpenFindingId: null,
    })),
  );
}

/** Writes `lastSeenOpenAt` and an AuditEvent for each still-open finding of the signed `content`. */
export async function recordStillOpenLinks(edit, content) {
  const auditEvents = [];
  for (const link of listStillOpenLinks(content)) {
    const finding = await getFinding(edit, link.findingId);
    await setLastSeenOpenAt(edit, applySeenOpenAt(finding, link.seenOpenAt));
    auditEvents.push({
      ...buildStillOpenEvent(content.inspectionId, link),
      id: edit.createId(),
      userId: edit.userId,
      syncState: 'local',
    });
  }
  await insertAuditEvents(edit, auditEvents);
}
