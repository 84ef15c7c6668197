import { describe, expect, test } from 'vitest';

import { buildFinding, buildPhoto } from '../../../test/builders.js';
import { getBodyText } from '../../../test/report/html.js';
import { EMPTY_ACTION_PLAN } from '../../actionPlans.js';
import { buildFollowUpContent } from './content.js';
import { renderFollowUpLayout } from './layout.js';

const HEADER = {
  language: 'en',
  teamName: 'Test team',
  authorName: 'Marta Gil',
  scope: 'Overdue · Plant North',
  createdAt: '2027-01-20T00:30:00.000+01:00',
  lastSyncAt: '2027-01-19T18:05:00.000+01:00',
  timeZone: 'Europe/Madrid',
};

const FINDING_FIELDS = {
  ...EMPTY_ACTION_PLAN,
  inspectionId: '4f9a2c00-0000-4000-8000-000000000000',
  inspectionStatus: 'completed',
  inspectionStartedAt: '2027-01-07T08:30:00.000+01:00',
  siteName: 'Plant North',
  zoneName: 'Boiler Room',
  reporterName: 'Ana Ruiz',
  closerName: null,
  reopenCount: 0,
  isUnsent: false,
  beforePhotos: [],
  afterPhotos: [],
};

function renderHtml(findingOverrides, headerOverrides) {
  const findings = findingOverrides.map((fields) => buildFinding({ ...FINDING_FIELDS, ...fields }));
  const content = buildFollowUpContent({ ...HEADER, ...headerOverrides }, findings);
  return renderFollowUpLayout(content, { cssMargin: 42 });
}

function renderText(...findingOverrides) {
  return getBodyText(renderHtml(findingOverrides));
}

describe('summary', () => {
  test.each([
    'Test team Findings follow-up report',
    'Status as of 2027-01-20 00:30',
    'Covers Overdue · Plant North',
    'Prepared by Marta Gil',
    'Last synced 2027-01-19 18:05',
    'Time zone Europe/Madrid (UTC+01:00)',
    'This is not a signed inspection report',
  ])('shows "%s"', (expectedText) => {
    expect(renderText({})).toContain(expectedText);
  });

  test('counts the findings by status, and those that are overdue', () => {
    const text = renderText({}, { dueDate: '2027-01-01' }, { status: 'closed' });

    expect(text).toContain('2 Open 1 Closed 1 Overdue');
  });

  test('leads with the number of findings that it covers', () => {
    expect(renderText({}, {})).toContain('2027-01-20 00:30 2 findings Covers');
  });

  test('gives no closed count for a selection without closed findings', () => {
    expect(renderText({}, {})).not.toMatch(/\d closed/i);
  });

  test('warns that data may be missing before the first sync has finished', () => {
    expect(renderHtml([{}], { lastSyncAt: null })).toContain('other phones may be missing');
  });

  test('lists several findings in an overview, in the given order', () => {
    const text = renderText(
      { description: 'Worn markings', severity: 'low', dueDate: '2027-02-01' },
      { description: 'Guard missing', severity: 'critical' },
    );

    expect(text).toContain(
      'Overview 1 Worn markings Low · Boiler Room · Plant North Open Committed date 2027-02-01 ' +
        '2 Guard missing Critical · Boiler Room · Plant North Open No committed date',
    );
  });
});

describe('a finding', () => {
  test('shows where, by whom and when it was recorded, and its report number', () => {
    expect(renderText({})).toContain(
      'Site Plant North Zone Boiler Room Recorded by Ana Ruiz Recorded on 2027-01-07 09:00 ' +
        'Report no. 20270107-4F9A2C',
    );
  });

  test.each(['draft', null])('has no report number if inspectionStatus is %s', (status) => {
    expect(renderText({ inspectionStatus: status })).not.toContain('Report no.');
  });

  test('omits the names that the phone lacks', () => {
    const text = renderText({ siteName: null, zoneName: null, reporterName: null }, {});

    expect(text).toContain('Pallets block the east exit Recorded on 2027-01-07 09:00');
  });

  test('says that it has no plan', () => {
    expect(renderText({})).toContain('No action plan yet.');
  });

  test('shows its plan, and marks the fields that are empty', () => {
    const text = renderText({ rootCause: 'Bay too small', responsible: 'Stores' });

    expect(text).toContain(
      'Responsible Stores Committed date Not entered Root cause Bay too small ' +
        'Corrective action Not entered',
    );
  });

  test('says how often it was reopened', () => {
    expect(renderText({ rootCause: 'Wear', reopenCount: 2 })).toContain('Reopened 2 times');
  });

  test.each([
    ['2027-01-19', '1 day overdue'],
    ['2026-12-20', '31 days overdue'],
  ])('due on %s is %s, by the local date', (dueDate, expectedText) => {
    expect(renderText({ status: 'in_progress', dueDate })).toContain(expectedText);
  });

  test.each([
    ['in_progress', '2027-01-20'],
    ['done', '2027-01-01'],
    ['closed', '2027-01-01'],
  ])('with status %s and dueDate %s is not overdue', (status, dueDate) => {
    expect(renderText({ status, dueDate })).not.toMatch(/days? overdue/);
  });

  test('shows who closed it, when and why', () => {
    const text = renderText({
      status: 'closed',
      closerName: 'Marta Gil',
      closedAt: '2027-01-15T16:10:00.000-05:00',
      closureNotes: 'Checked on site',
    });

    expect(text).toContain(
      'Closed by Marta Gil Closed on 2027-01-15 16:10 (UTC-05:00) Closure notes Checked on site',
    );
  });

  test('names no closer while it is not closed', () => {
    expect(renderText({ status: 'done', closerName: 'Marta Gil' })).not.toContain('Closed by');
  });

  test('labels its before and after photos', () => {
    const text = renderText({ beforePhotos: [buildPhoto()], afterPhotos: [buildPhoto()] });

    expect(text).toMatch(/BEFORE · Finding 1, photo 1\/1 .* AFTER · Finding 1, photo 1\/1/);
  });
});

test('prints markup in any user text as text', () => {
  const markup = '<script>';
  const textFields = 'description immediateAction rootCause correctiveAction closureNotes';
  const nameFields = 'responsible siteName zoneName reporterName closerName';
  const entries = `${textFields} ${nameFields}`.split(' ').map((fieldName) => [fieldName, markup]);
  const finding = { ...Object.fromEntries(entries), status: 'closed' };

  const html = renderHtml([finding, {}], { scope: markup, teamName: markup, authorName: markup });

  expect(html).not.toContain(markup);
  expect(html).toContain('&lt;script&gt;');
});

describe('a recurring finding', () => {
  const repeatOf = { closedAt: '2026-12-20T10:00:00.000+01:00' };

  test('is marked as a repeat in the overview', () => {
    expect(renderText({ repeatOf }, {})).toContain('Medium · Repeat · Boiler Room');
  });

  test('has the date of the close that it repeats', () => {
    expect(renderText({ repeatOf })).toContain('Repeat of a finding closed on 2026-12-20');
  });

  test('has the time at which it was last seen open', () => {
    expect(renderText({ lastSeenOpenAt: '2027-01-14T10:00:00.000+01:00' })).toContain(
      'Last seen open 2027-01-14 10:00',
    );
  });
});
