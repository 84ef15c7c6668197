// What a store must read before decidePush. `records` and `refused` come from parsePush.
import { validate as isUuid } from 'uuid';

import { listFieldValues } from '../collections.js';
import { getAuditInspectionId } from './visibility.js';

/** The ids to read from a table depend on the rows already read from the tables before it. */
export const PUSH_READ_ORDER = [
  'templates',
  'schedules',
  'photos',
  'answers',
  'actionPlans',
  'findings',
  'voids',
  'inspections',
  'users',
  'zones',
  'sites',
];

function listReferencedIds(entityType, records, stored) {
  const listRecords = (knownType) => [...records[knownType], ...stored[knownType].values()];
  const listSignedIds = (fieldName) =>
    listFieldValues([...records.inspections, ...records.auditEvents], fieldName);
  switch (entityType) {
    case 'photos':
      return [
        ...listSignedIds('signedPhotoIds'),
        ...listFieldValues(records.actionPlans, 'markedCopyIds'),
      ];
    case 'answers':
      return records.photos.filter((photo) => !photo.inspectionId).map((photo) => photo.ownerId);
    case 'findings':
      return [
        ...listSignedIds('signedFindingIds'),
        ...listFieldValues(records.actionPlans, 'findingId'),
        ...listFieldValues(listRecords('photos'), 'ownerId'),
      ];
    case 'inspections':
      return [
        ...listFieldValues([...listRecords('answers'), ...listRecords('photos')], 'inspectionId'),
        ...listFieldValues(listRecords('voids'), 'id'),
        ...records.auditEvents.flatMap((auditEvent) => getAuditInspectionId(auditEvent) ?? []),
      ];
    case 'users':
      return listFieldValues(
        [...records.schedules, ...records.inspections.filter((inspection) => inspection.deletedAt)],
        'inspectorId',
      );
    case 'zones':
      return listFieldValues(
        [...records.schedules, ...listRecords('inspections'), ...listRecords('findings')],
        'zoneId',
      );
    case 'sites':
      return listFieldValues(
        [
          ...records.zones,
          ...records.schedules,
          ...listRecords('inspections'),
          ...listRecords('findings'),
        ],
        'siteId',
      );
    default:
      return [];
  }
}

/** Returns the well-formed ids of `entityType` among the `refused` entries of parsePush. */
export function listRefusedIds(entityType, refused) {
  return refused
    .filter((entry) => entry.entityType === entityType && isUuid(entry.id))
    .map((entry) => entry.id.toLowerCase());
}

/** `stored` has a Map from id to record for each entity type earlier in PUSH_READ_ORDER. Ids can repeat. */
export function listIdsToRead(entityType, { records, refused }, stored) {
  return [
    ...listFieldValues(records[entityType] ?? [], 'id'),
    ...listRefusedIds(entityType, refused),
    ...listReferencedIds(entityType, records, stored),
  ];
}

/** Returns the ids of the tombstones among `records`. */
export function listDeletedIds(records) {
  return records.filter((record) => record.deletedAt).map((record) => record.id);
}
