// What a completion or a close does to the records that it names. For `state`, see decideRecord.
import { applySeenOpenAt } from '../findings.js';
import { limitToReceipt } from './timeCorrections.js';

/** Protects the logo, findings and photos that a completion names, and restores deleted ones. */
export function protectSignedRecords(inspection, current) {
  if (inspection.signedLogoId) {
    current.signedIds.add(inspection.signedLogoId);
  }
  for (const id of inspection.signedFindingIds) {
    current.signedIds.add(id);
    const finding = current.findings.get(id);
    if (finding?.deletedAt) {
      current.findings.set(id, { ...finding, deletedAt: null });
    }
  }
  for (const id of inspection.signedPhotoIds) {
    const photo = current.photos.get(id);
    // The signer has no right to an answer photo of another inspection.
    if (photo?.inspectionId && photo.inspectionId !== inspection.id) {
      continue;
    }
    current.signedIds.add(id);
    // A tombstone without a file is restored by the file's upload.
    if (photo?.remotePath) {
      const isSigned = photo.ownerType === 'finding';
      current.photos.set(id, { ...photo, deletedAt: null, isSigned });
    }
  }
}

/** A finding that is not stored yet gets its `lastSeenOpenAt` from the signer's push of it. */
export function applyStillOpenLinks(inspection, { findings }, receivedAt) {
  for (const { findingId, seenOpenAt } of inspection.stillOpenLinks) {
    if (findings.has(findingId)) {
      const countedAt = limitToReceipt(seenOpenAt, inspection.correctedCompletedAt ?? receivedAt);
      findings.set(findingId, applySeenOpenAt(findings.get(findingId), countedAt));
    }
  }
}

/** After a restore, a second completion comes back only as its inspector's AuditEvent. */
export function protectSecondCompletions({ user, records, current }) {
  for (const auditEvent of records.auditEvents.filter(({ signedPhotoIds }) => signedPhotoIds)) {
    const inspection = current.inspections.get(auditEvent.entityId);
    if (inspection?.inspectorId === user.id && inspection.status === 'completed') {
      protectSignedRecords({ ...auditEvent, id: inspection.id }, current);
    }
  }
}

/** Lets the marked copies that the applied `plan` names arrive after the close that it makes. */
export function protectAwaitedCopies(plan, { initial, current }) {
  if (initial.actionPlans.get(plan.id)?.closedBy) {
    return;
  }
  for (const id of plan.markedCopyIds.filter((copyId) => !current.photos.has(copyId))) {
    current.signedIds.add(id);
  }
}
