import { getAnswerId } from '../answers.js';
import { splitIntoChunks } from '../collections.js';
import { FIELD_LABEL_KEYS, translateFieldValue } from '../fieldLabels.js';
import { getUserName } from './rows.js';

// A cell holds 32,767 UTF-16 units, and a character takes up to two.
const MAX_CELL_CHARACTERS = 16_000;

function formatValue(context, field, value) {
  if (value === null || value === '') {
    return '';
  }
  if (field.fieldName === 'zoneId') {
    return context.zones.get(value)?.name ?? String(value);
  }
  if (['closedBy', 'responsibleUserId'].includes(field.fieldName)) {
    return getUserName(context, value) ?? String(value);
  }
  return translateFieldValue(context.getTerm, field, String(value)) ?? String(value);
}

function splitIntoCells(text) {
  if (text.length <= MAX_CELL_CHARACTERS) {
    return [text];
  }
  return splitIntoChunks(Array.from(text), MAX_CELL_CHARACTERS).map((chunk) => chunk.join(''));
}

/** A value that is too long for a cell, as a second completion can be, continues in further rows. */
function listChangeCells(context, { entityType, fieldChanges }) {
  return Object.entries(fieldChanges).flatMap(([fieldName, change]) => {
    const labelKey = Object.hasOwn(FIELD_LABEL_KEYS, fieldName)
      ? FIELD_LABEL_KEYS[fieldName]
      : `exportFiles.field.${fieldName}`;
    const [oldCells, newCells] = [change.oldValue, change.newValue].map((value) =>
      splitIntoCells(formatValue(context, { entityType, fieldName }, value)),
    );
    return Array.from({ length: Math.max(oldCells.length, newCells.length) }, (_, index) => ({
      field: context.getTerm(labelKey, fieldName),
      oldValue: oldCells[index],
      newValue: newCells[index],
    }));
  });
}

function buildEventRows(context, event, ownerCells) {
  const { getTerm } = context;
  const eventCells = {
    at: event.at,
    user: getUserName(context, event.userId),
    recordType: getTerm(`exportFiles.recordType.${event.entityType}`, event.entityType),
    action: getTerm(`exportFiles.action.${event.action}`, event.action),
    receivedAt: event.receivedAt,
    recordId: event.entityId,
    eventId: event.id,
    ...ownerCells,
  };
  const changes = listChangeCells(context, event);
  return changes.length > 0 ? changes.map((cells) => ({ ...eventCells, ...cells })) : [eventCells];
}

/** Returns a row for each changed field in the `events` of a completed inspection. */
export function buildInspectionAuditRows(context, { id, content }, events) {
  const itemTexts = new Map(content.items.map((item) => [getAnswerId(id, item.id), item.text]));
  return events.flatMap((event) =>
    buildEventRows(context, event, {
      inspectionId: id,
      reportNumber: content.reportNumber,
      subject: itemTexts.get(event.entityId),
    }),
  );
}

/** As buildInspectionAuditRows, for a finding with its plan and photos. */
export function buildFindingAuditRows(context, { id, inspectionId, description }, events) {
  const ownerCells = { findingId: id, inspectionId, subject: description };
  return events.flatMap((event) => buildEventRows(context, event, ownerCells));
}
