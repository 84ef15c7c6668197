// What must hold after the quiet period. These checks read the tables directly and share no rule
// with the code under test.
import { createHash } from 'node:crypto';

import { expect } from 'vitest';

import { START_TIMESTAMP } from './clock.js';
import { expectNothingQueued, expectPhoneToMatchServer, readServerRows } from './convergence.js';

// Only a change of permissions, or a restore, can get an honest phone's record refused.
const STEPS_THAT_CAUSE_REFUSALS = ['toggleRole', 'setActive', 'restoreBackup'];
const PERMISSION_ERROR_CODES = [
  'supervisor_required',
  'close_forbidden',
  'reopen_forbidden',
  'not_reporter',
  'not_inspector',
];
// Only a resend carries a colleague's void.
const RESTORE_ERROR_CODES = ['not_voider'];

function hasRestore(history) {
  return history.some(({ type }) => type === 'restoreBackup');
}

/** Returns the refusals that the author of the ledger's `version` received for its record. */
function listEditorRefusals(refusals, version) {
  return refusals.filter(
    ({ entityId, userId }) => entityId === version.id && userId === version.editorId,
  );
}

function expectSignedContentsStored({ ledger }, { inspections, auditEvents }) {
  const storedContents = [
    ...Array.from(inspections.values(), (inspection) => inspection.signedContent),
    ...Array.from(auditEvents.values(), (event) => event.fieldChanges.signedContent?.newValue),
  ];
  for (const { inspectionId, signedContent } of ledger.signedContents) {
    expect(inspections.get(inspectionId)?.status, 'a signed inspection').toBe('completed');
    expect(storedContents.includes(signedContent), 'signed content is stored').toBe(true);
  }
}

function expectFirstCompletionsRetained({ ledger }, { inspections }) {
  for (const [id, contentHash] of ledger.firstContentHashes) {
    expect(inspections.get(id).contentHash, 'the first completion').toBe(contentHash);
  }
}

function isSigned(ledger, id) {
  return ledger.signedContents.some(({ signedContent }) => signedContent.includes(id));
}

function listVersions(rows, id) {
  return rows.filter((row) => row.id === id);
}

function expectFindingsStored({ ledger }, { findings }) {
  for (const { id } of ledger.findings) {
    const versions = listVersions(ledger.findings, id);
    const isDeletable = !isSigned(ledger, id) && versions.every(({ status }) => status === 'open');
    expect(findings.has(id), 'a finding is stored').toBe(true);
    if (!isDeletable || versions.every(({ deletedAt }) => deletedAt === null)) {
      expect(findings.get(id).deletedAt, 'deletedAt of a finding').toBeNull();
    }
  }
}

function expectStillOpenLinksStored({ ledger }, { findings }, history) {
  // A skewed clock's answer counts at its receipt, which is after the start.
  const hasSkew = history.some(({ type }) => type === 'skewClock');
  const limitMs = hasSkew ? Date.parse(START_TIMESTAMP) : Infinity;
  for (const signedContent of new Set(ledger.signedContents.map((row) => row.signedContent))) {
    const { items, stillOpenFindings } = JSON.parse(signedContent);
    for (const { id, itemId } of stillOpenFindings) {
      const { answeredAt } = items.find((item) => item.id === itemId).answer;
      expect(Date.parse(findings.get(id).lastSeenOpenAt), 'lastSeenOpenAt').toBeGreaterThanOrEqual(
        Math.min(Date.parse(answeredAt), limitMs),
      );
    }
  }
}

function isPhotoRemoved(ledger, id) {
  return listVersions(ledger.photos, id).some(({ deletedAt }) => deletedAt !== null);
}

/** Unsigned marks can lose to their photo's removal or signature, or to their finding's close. */
function isDiscardableCopy(ledger, { id, originalPhotoId, ownerId }, findings) {
  return (
    originalPhotoId !== null &&
    !isSigned(ledger, id) &&
    (isPhotoRemoved(ledger, originalPhotoId) ||
      isSigned(ledger, originalPhotoId) ||
      findings.get(ownerId)?.status === 'closed')
  );
}

/** Only a completion or a close that names a marked copy lets it outlive its original. */
function expectCopiesDeletedWithOriginals({ ledger }, { photos, findings }) {
  for (const { id, originalPhotoId, ownerId, deletedAt } of photos.values()) {
    const isProtected = isSigned(ledger, id) || findings.get(ownerId)?.status === 'closed';
    if (photos.get(originalPhotoId)?.deletedAt && !isProtected) {
      expect(deletedAt, 'deletedAt of the copy of a deleted photo').not.toBeNull();
    }
  }
}

function expectPhotosStored({ server, team, ledger }, { photos, findings }, history) {
  for (const [id, sha256] of new Map(ledger.photos.map((photo) => [photo.id, photo.sha256]))) {
    // A signature undoes a removal, unless the user removed the only copy of the file.
    if (isPhotoRemoved(ledger, id) && !(isSigned(ledger, id) && photos.get(id)?.remotePath)) {
      continue;
    }
    const fileHashes = server
      .readMediaFiles(team, id)
      .map((bytes) => createHash('sha256').update(bytes).digest('hex'));
    expect(photos.has(id), 'a photo is stored').toBe(true);
    if (!isDiscardableCopy(ledger, photos.get(id), findings)) {
      expect(photos.get(id), 'a photo').toMatchObject({ deletedAt: null });
    } else if (hasRestore(history) && photos.get(id).deletedAt && !photos.get(id).remotePath) {
      // Phones delete a discarded copy's file, so after a restore only its tombstone comes back.
      continue;
    }
    expect(fileHashes, 'files of a photo').toEqual([sha256 ?? photos.get(id).sha256]);
  }
}

/** No edit is lost to an earlier one. Only a completion, a deletion or a close overrides time. */
function expectLatestEditsStored({ ledger, refusals }, serverRows) {
  const isFinal = (row) =>
    row.deletedAt || row.closedBy || ['completed', 'closed'].includes(row.status);
  for (const entityType of [
    'sites',
    'zones',
    'schedules',
    'inspections',
    'answers',
    'findings',
    'actionPlans',
  ]) {
    // A role change or a restore drops a supervisor's unsent deletion of a colleague's draft.
    const versions = ledger[entityType].filter(
      ({ inspectorId, editorId }) => entityType !== 'inspections' || inspectorId === editorId,
    );
    for (const version of versions) {
      const { id, inspectionId, updatedAt } = version;
      const serverRow = serverRows[entityType].get(id);
      const decidingRow =
        entityType === 'answers' ? serverRows.inspections.get(inspectionId) : serverRow;
      if (listEditorRefusals(refusals, version).length === 0 && !isFinal(decidingRow)) {
        expect(serverRow?.updatedAt >= updatedAt, `the latest edit of ${entityType}`).toBe(true);
      }
    }
  }
  for (const { id } of ledger.auditEvents) {
    // A demoted supervisor's event on a colleague's draft is refused.
    const isRefused = refusals.some(({ entityId }) => entityId === id);
    expect(serverRows.auditEvents.has(id) || isRefused, 'an AuditEvent is stored').toBe(true);
  }
}

/** A void can be lost only by a refusal that its own author received. */
function expectVoidsStored({ ledger, refusals }, { voids }) {
  for (const version of ledger.voids) {
    const isRefused = listEditorRefusals(refusals, version).some(
      ({ errorCode }) => errorCode === 'supervisor_required',
    );
    expect(voids.has(version.id) || isRefused, 'a void is stored').toBe(true);
  }
}

function expectCompletionsCountedByReceipt({ inspections }) {
  for (const row of [...inspections.values()].filter(({ completedAt }) => completedAt)) {
    const countedMs = Date.parse(row.correctedCompletedAt ?? row.completedAt);
    // After a restore, receivedAt is later than the first receipt.
    expect(countedMs, 'the counted time of a completion').toBeLessThanOrEqual(
      Math.min(Date.parse(row.completedAt), Date.parse(row.receivedAt)),
    );
  }
}

function expectLastCompletionsPublished({ schedules, inspections, voids }) {
  for (const { zoneId, templateId, lastCompletedAt } of schedules.values()) {
    const completionTimes = [...inspections.values()]
      .filter((row) => row.completedAt && row.zoneId === zoneId && row.templateId === templateId)
      .filter((row) => !voids.has(row.id))
      .map((row) => Date.parse(row.correctedCompletedAt ?? row.completedAt));
    expect(lastCompletedAt && Date.parse(lastCompletedAt), 'lastCompletedAt').toBe(
      completionTimes.length > 0 ? Math.max(...completionTimes) : null,
    );
  }
}

/** Every user is active after the quiet period. */
function expectPausesMatchCauses({ schedules, sites, zones, templates }) {
  const liveSchedules = [...schedules.values()].filter((schedule) => !schedule.deletedAt);
  for (const { siteId, zoneId, templateId, pauses } of liveSchedules) {
    const hasCause =
      [sites.get(siteId), zones.get(zoneId)].some((row) => row.archived || row.deletedAt) ||
      !templates.get(templateId)?.active;
    const hasOpenPause = pauses.some(({ toDate }) => toDate === null);
    expect(hasOpenPause, 'open pause').toBe(hasCause);
  }
}

function expectOnlyJustifiedRefusals({ refusals }, history) {
  const canBeRefused = history.some(({ type }) => STEPS_THAT_CAUSE_REFUSALS.includes(type));
  const expectedCodes = [
    ...(canBeRefused ? PERMISSION_ERROR_CODES : []),
    ...(hasRestore(history) ? RESTORE_ERROR_CODES : []),
  ];
  for (const { errorCode, serverMessage } of refusals) {
    expect(expectedCodes, serverMessage).toContain(errorCode);
  }
}

export async function expectInvariants(simulation, history) {
  const serverRows = await readServerRows(simulation);
  expectFirstCompletionsRetained(simulation, serverRows);
  expectOnlyJustifiedRefusals(simulation, history);
  for (const phone of simulation.phones) {
    await expectNothingQueued(phone);
    await expectPhoneToMatchServer(phone, serverRows);
  }
  expectSignedContentsStored(simulation, serverRows);
  expectFindingsStored(simulation, serverRows);
  expectStillOpenLinksStored(simulation, serverRows, history);
  expectPhotosStored(simulation, serverRows, history);
  expectCopiesDeletedWithOriginals(simulation, serverRows);
  expectLatestEditsStored(simulation, serverRows);
  expectVoidsStored(simulation, serverRows);
  expectCompletionsCountedByReceipt(serverRows);
  expectLastCompletionsPublished(serverRows);
  expectPausesMatchCauses(serverRows);
}
