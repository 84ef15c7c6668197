import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { countAnswers } from './answers.js';
import { sortFindingsBySeverity } from './findings.js';
import { getReportNumber } from './inspections.js';
import { getTeamLogo } from './logos.js';

export const SIGNED_CONTENT_FORMAT_VERSION = 1;

function toSignedPhoto({ id, sha256, width, height, takenAt, captureSource, original }) {
  const photo = { id, sha256, width, height, takenAt, captureSource };
  return original ? { ...photo, original: { id: original.id, sha256: original.sha256 } } : photo;
}

function toSignedItem(item) {
  const { id, section, order, text, required, photoRequired } = item;
  const { value, comment, answeredAt } = item.answer;
  return {
    id,
    section,
    order,
    text,
    required,
    photoRequired,
    answer: { value, comment, answeredAt },
    photos: item.photos.map(toSignedPhoto),
  };
}

function toSignedFinding(finding) {
  const { id, itemId, description, severity, immediateAction, createdAt, repeatOf } = finding;
  return {
    id,
    itemId,
    description,
    severity,
    immediateAction,
    createdAt,
    repeatOf: repeatOf ? { id: repeatOf.id, closedAt: repeatOf.closedAt } : null,
    photos: finding.photos.map(toSignedPhoto),
  };
}

function toStillOpenFinding({ id, itemId, description, severity, status, createdAt }) {
  return { id, itemId, description, severity, status, createdAt };
}

/**
 * Returns everything that the signer reviews. Each of `items` has `answer` and `photos`, and each
 * of `findings` has `photos`. `stillOpenFindings` are those of other inspections that answers link
 * to. Names and texts are copied, so a later edit does not change a report.
 */
export function buildSignedContent({
  inspection,
  team,
  site,
  zone,
  inspector,
  items,
  findings,
  stillOpenFindings = [],
  language,
}) {
  return {
    formatVersion: SIGNED_CONTENT_FORMAT_VERSION,
    inspectionId: inspection.id,
    reportNumber: getReportNumber(inspection),
    language,
    type: inspection.type,
    team: { id: team.id, name: team.name, logo: getTeamLogo(team) },
    site: { id: site.id, name: site.name },
    zone: { id: zone.id, name: zone.name },
    template: {
      id: inspection.templateId,
      name: inspection.templateName,
      version: inspection.templateVersion,
    },
    inspector: { id: inspector.id, displayName: inspector.displayName },
    equipmentId: inspection.equipmentId,
    remarks: inspection.remarks,
    startedAt: inspection.startedAt,
    items: items.map(toSignedItem),
    findings: sortFindingsBySeverity(findings).map(toSignedFinding),
    stillOpenFindings: sortFindingsBySeverity(stillOpenFindings).map(toStillOpenFinding),
  };
}

/**
 * Returns the reviewed `content` with the inspector's signature, `completedAt`, the IANA `timeZone`
 * and the optional `representativeSignature`.
 */
export function addSignature(content, completion) {
  const { signerName, strokes, completedAt, timeZone, representativeSignature = null } = completion;
  const signature = { signerName, strokes };
  return { ...content, completedAt, timeZone, signature, representativeSignature };
}

/** Returns the fields of the inspection record that its completed `content` determines. */
export function getCompletionFields(content) {
  const { answeredCount, ...counts } = countAnswers(content.items);
  return {
    status: 'completed',
    type: content.type,
    siteId: content.site.id,
    zoneId: content.zone.id,
    templateId: content.template.id,
    templateName: content.template.name,
    templateVersion: content.template.version,
    equipmentId: content.equipmentId,
    remarks: content.remarks,
    startedAt: content.startedAt,
    completedAt: content.completedAt,
    signerName: content.signature.signerName,
    ...counts,
    noncompliantItemIds: content.items
      .filter((item) => item.answer.value === 'noncompliant')
      .map((item) => item.id),
  };
}

/** Returns the hexadecimal SHA-256 of the `signedContent` JSON string. */
export function hashSignedContent(signedContent) {
  return bytesToHex(sha256(utf8ToBytes(signedContent)));
}

/** Returns the ids of the findings that `content` records or reports as still open. */
export function listSignedFindingIds(content) {
  return [...content.findings, ...content.stillOpenFindings].map((finding) => finding.id);
}

/** Returns `{ findingId, seenOpenAt }` for each still-open finding of `content`: its answer's time. */
export function listStillOpenLinks({ items, stillOpenFindings }) {
  const answersByItemId = new Map(items.map((item) => [item.id, item.answer]));
  return stillOpenFindings.map(({ id, itemId }) => ({
    findingId: id,
    seenOpenAt: answersByItemId.get(itemId).answeredAt,
  }));
}

/** Returns every photo that `content` shows: those of its findings, then those of its items. */
export function listSignedPhotos(content) {
  return [...content.findings, ...content.items].flatMap((owner) => owner.photos);
}

/** Returns the ids of the photos that `content` shows, and of the originals of the marked ones. */
export function listSignedPhotoIds(content) {
  return listSignedPhotos(content).flatMap(({ id, original }) =>
    original ? [id, original.id] : id,
  );
}
