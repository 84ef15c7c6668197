import { getOriginalPhotoId, listShownPhotos } from '../markedPhotos.js';
import { formatTimestamp } from '../time.js';
import { getEntryType } from './entryTypes.js';
import { markLostEdits } from './lostEdits.js';

// In display order. Hashes, counters and user ids are not shown, and an entry's type
// already identifies a change of status.
const SHOWN_FIELDS = [
  'description',
  'severity',
  'zoneId',
  'immediateAction',
  'equipmentId',
  'remarks',
  'signerName',
  'value',
  'comment',
  'dueDate',
  'responsible',
  'rootCause',
  'correctiveAction',
  'closureNotes',
  'reason',
];

// An entry of these types is omitted unless it has a shown change.
const EDIT_TYPES = [
  'inspectionChanged',
  'commentChanged',
  'findingChanged',
  'planCreated',
  'planChanged',
];

function listChanges({ fieldChanges }, { zonesById }) {
  return SHOWN_FIELDS.filter((fieldName) => fieldChanges[fieldName]).map((fieldName) => {
    const { oldValue, newValue } = fieldChanges[fieldName];
    if (fieldName === 'zoneId') {
      const getZoneName = (zoneId) => zonesById.get(zoneId)?.name ?? null;
      return { fieldName, oldValue: getZoneName(oldValue), newValue: getZoneName(newValue) };
    }
    return { fieldName, oldValue, newValue };
  });
}

function buildEntry(event, references) {
  const { id, entityType, entityId, userId, at, isUnsent, lostFieldNames, fieldChanges } = event;
  const photo = references.photosById.get(entityId);
  return {
    id,
    type: getEntryType(event, photo),
    entityType,
    entityId,
    at,
    isUnsent,
    userId,
    userName: references.usersById.get(userId)?.displayName ?? null,
    item: references.itemsByAnswerId.get(photo?.ownerId ?? entityId) ?? null,
    inspection: references.inspectionsById.get(fieldChanges.inspectionId?.newValue) ?? null,
    changes: listChanges(event, references),
    lostFieldNames,
    isLost: lostFieldNames.length > 0,
    errorCode: fieldChanges.errorCode?.newValue ?? null,
    signedContent: fieldChanges.signedContent?.newValue ?? null,
    photoOwnerType: photo?.ownerType ?? null,
    photoCount: entityType === 'photos' ? 1 : 0,
    photos: photo?.deletedAt === null ? listShownPhotos([photo]) : [],
  };
}

/** A completion that came second also has a 'second_completion' event, which replaces it. */
function omitReplacedCompletions(events) {
  const getHash = (event) => event.fieldChanges.contentHash?.newValue;
  const replacedHashes = events.filter(({ action }) => action === 'second_completion').map(getHash);
  return events.filter(
    (event) => event.action !== 'complete' || !replacedHashes.includes(getHash(event)),
  );
}

/** Marking a photo again, or removing it, also deletes its marked copy, which needs no entry. */
function omitImpliedCopyDeletions(events, { photosById }) {
  const getPhoto = (event) => photosById.get(event.entityId);
  const isCopyDeletion = (event) => event.action === 'delete' && getPhoto(event)?.originalPhotoId;
  const getActionKey = (event) => `${getOriginalPhotoId(getPhoto(event))}/${event.at}`;
  const otherActionKeys = new Set(
    events.filter((event) => getPhoto(event) && !isCopyDeletion(event)).map(getActionKey),
  );
  return events.filter(
    (event) => !isCopyDeletion(event) || !otherActionKeys.has(getActionKey(event)),
  );
}

/** Photos that are picked together, and a finding refused with its plan, are one user action. */
function isSameAction(first, second) {
  const fieldNames = [
    'type',
    'userId',
    'item',
    'photoOwnerType',
    'errorCode',
    'isUnsent',
    'isLost',
  ];
  return (
    (second.entityType === 'photos' || second.type === 'refusal') &&
    fieldNames.every((fieldName) => first[fieldName] === second[fieldName]) &&
    formatTimestamp(first.at) === formatTimestamp(second.at)
  );
}

/**
 * Returns the history entries of the `events` of mergeAuditEvents, newest first. `references` has
 * the Maps `usersById`, `zonesById`, `photosById`, `inspectionsById` and `itemsByAnswerId`, which
 * may lack any id. An entry's `photos` are those of its `photoCount` that can still be shown.
 */
export function buildHistoryEntries(events, references) {
  const entries = [];
  const annotatedEvents = omitReplacedCompletions(markLostEdits(events));
  for (const event of omitImpliedCopyDeletions(annotatedEvents, references)) {
    const entry = buildEntry(event, references);
    const previousEntry = entries.at(-1);
    if (previousEntry && isSameAction(previousEntry, entry)) {
      previousEntry.photoCount += entry.photoCount;
      previousEntry.photos.push(...entry.photos);
    } else if (entry.changes.length > 0 || !EDIT_TYPES.includes(entry.type)) {
      entries.push(entry);
    }
  }
  return entries.reverse();
}
