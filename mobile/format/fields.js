import { translateFieldValue } from '@rondalog/domain/fieldLabels.js';

import { formatDate } from './dates.js';

const DATE_FIELDS = ['dueDate', 'firstDueDate'];

/** `field` is `{ entityType, fieldName }`. `today` (YYYY-MM-DD) is needed only for a date. */
export function formatFieldValue(t, field, value, today) {
  return value && DATE_FIELDS.includes(field.fieldName)
    ? formatDate(t, value, today)
    : translateFieldValue(t, field, value);
}
