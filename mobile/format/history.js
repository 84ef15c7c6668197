// The user's words for an `entry` of buildHistoryEntries.
import { FIELD_LABEL_KEYS } from '@rondalog/domain/fieldLabels.js';
import { dateField } from '@rondalog/domain/sync/fields.js';
import { getItemNumber } from '@rondalog/domain/templates.js';
import { getLocalTime, getUtcOffset } from '@rondalog/domain/time.js';

import { formatFullDate } from './dates.js';
import { formatFieldValue } from './fields.js';
import { joinParts } from './text.js';

function formatValue(t, field, value) {
  if (field.fieldName !== 'dueDate' || !value) {
    return formatFieldValue(t, field, value);
  }
  // "Today" would be ambiguous in an old entry. The server does not validate an event's values.
  return dateField.safeParse(value).success ? formatFullDate(t, value) : value;
}

function formatChange(t, { entityType, lostFieldNames }, { fieldName, oldValue, newValue }) {
  const field = { entityType, fieldName };
  const label = t(FIELD_LABEL_KEYS[fieldName]);
  return {
    label: lostFieldNames.includes(fieldName) ? t('history.lostField', { label }) : label,
    oldText: oldValue ? formatValue(t, field, oldValue) : null,
    newText: formatValue(t, field, newValue),
  };
}

function formatTime(t, localTimestamp, phoneUtcOffset) {
  const time = getLocalTime(localTimestamp);
  const utcOffset = getUtcOffset(localTimestamp);
  return utcOffset === phoneUtcOffset ? time : t('pdf.timeWithOffset', { time, utcOffset });
}

function formatDetail(t, { type, item, errorCode, photoOwnerType }) {
  if (type === 'refusal') {
    return t([`history.refusal.${errorCode}`, 'history.refusal.other']);
  }
  if (type === 'secondCompletion') {
    return t('history.secondCompletion');
  }
  if (item) {
    return joinParts(t('pdf.itemNumber', { itemNumber: getItemNumber(item) }), item.text);
  }
  return photoOwnerType === 'closure' ? t('history.closurePhotos') : null;
}

/**
 * Returns `{ title, byline, detail, changes }`; `detail` may be null. The time is the one that the
 * author's phone showed, as in the report, with its offset unless that is `phoneUtcOffset`.
 */
export function formatHistoryEntry(t, entry, phoneUtcOffset) {
  const userName = entry.userName ?? t('history.unknownUser');
  return {
    title: t(`history.entryType.${entry.type}`, { count: entry.photoCount }),
    byline: joinParts(userName, formatTime(t, entry.at, phoneUtcOffset)),
    detail: formatDetail(t, entry),
    changes: entry.changes.map((change) => formatChange(t, entry, change)),
  };
}
