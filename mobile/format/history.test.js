import { createI18n } from '@rondalog/domain/i18n.js';

import { formatHistoryEntry } from './history.js';

const { t } = createI18n('en');

function formatEntry(overrides) {
  const entry = {
    type: 'planChanged',
    entityType: 'actionPlans',
    at: '2027-01-07T09:20:00.000+01:00',
    userName: 'Ana Ruiz',
    changes: [],
    lostFieldNames: [],
    ...overrides,
  };
  return formatHistoryEntry(t, entry, '+01:00');
}

test('adds the UTC offset of a time from another zone', () => {
  const { byline } = formatEntry({ at: '2027-01-07T03:20:00.000-05:00' });

  expect(byline).toBe('Ana Ruiz · 03:20 (UTC-05:00)');
});

test('has a name for a user whom the phone does not know', () => {
  expect(formatEntry({ userName: null }).byline).toBe('A team member · 09:20');
});

test('explains a refusal with an unknown errorCode in general words', () => {
  const { detail } = formatEntry({ type: 'refusal', errorCode: 'new_code' });

  expect(detail).toBe('The team’s server refused the change.');
});

test.each([
  ['severity', 'high', 'low', 'High', 'Low'],
  ['value', 'na', null, 'N/A', 'Not answered'],
  ['rootCause', 'Wear', '', 'Wear', '(empty)'],
  ['rootCause', '', 'Wear', null, 'Wear'],
  ['dueDate', '2027-01-07', '2027-13-45', '7 Jan 2027', '2027-13-45'],
])('formats a change of %s from %j to %j', (fieldName, oldValue, newValue, oldText, newText) => {
  const { changes } = formatEntry({ changes: [{ fieldName, oldValue, newValue }] });

  expect(changes).toMatchObject([{ oldText, newText }]);
});
