import { describe, expect, test } from 'vitest';

import {
  buildAnsweredItem,
  buildCompletedContent,
  buildFinding,
  buildPhoto,
  buildRepresentativeSignature,
  SIGNATURE_STROKES,
} from '../../test/builders.js';
import { getBodyText } from '../../test/report/html.js';
import { renderReportLayout } from './layout.js';

function renderHtml(contentOverrides) {
  const content = buildCompletedContent(contentOverrides);
  return renderReportLayout(content, { contentHash: 'abc123', cssMargin: 42 });
}

function renderText(contentOverrides) {
  return getBodyText(renderHtml(contentOverrides));
}

function buildItemsWithValues(values) {
  return values.map((value, order) => buildAnsweredItem({ value, order }));
}

describe('summary', () => {
  test.each([
    'Test team',
    'Report no. 20270107-4F9A2C',
    'Site Plant North',
    'Zone Boiler Room',
    'Type Physical',
    'Template Test checklist, v1',
    'Inspector Ana Ruiz',
    'Started 2027-01-07 09:00',
    'Signed 2027-01-07 09:41',
    'Time zone Europe/Madrid (UTC+01:00)',
  ])('shows "%s"', (expectedText) => {
    expect(renderText()).toContain(expectedText);
  });

  test('shows the equipment ID', () => {
    expect(renderText({ equipmentId: 'BLR-02' })).toContain('Equipment ID BLR-02');
  });

  test('shows the general remarks', () => {
    expect(renderText({ remarks: 'Night shift' })).toContain('General remarks Night shift');
  });

  test('omits the labels of empty fields', () => {
    expect(renderText({ findings: [buildFinding()] })).not.toMatch(
      /Equipment ID|General remarks|Comment|Immediate action/,
    );
  });

  test('shows the score beside answered/total', () => {
    const items = buildItemsWithValues(['compliant', 'compliant', 'noncompliant', 'na', null]);

    expect(renderText({ items })).toContain('67% compliant 4/5 answered');
  });

  test('shows no score if every answer is N/A', () => {
    expect(renderText({ items: buildItemsWithValues(['na']) })).toContain('No score 1/1 answered');
  });

  test('counts answers and findings', () => {
    const items = buildItemsWithValues(['compliant', 'na', 'na', null, null, null]);

    expect(renderText({ items, findings: [buildFinding()] })).toContain(
      '1 Compliant 0 Non-compliant 2 N/A 3 Not answered 1 Findings',
    );
  });
});

describe('findings', () => {
  const item = buildAnsweredItem({ order: 4, text: 'Exit routes are clear' });
  const findings = [
    buildFinding({ severity: 'critical', description: 'Gas leak', immediateAction: 'Shut valve' }),
    buildFinding({ severity: 'low', description: 'Faded sign', itemId: item.id }),
    buildFinding({ severity: 'low', description: 'Dim lamp', itemId: item.id }),
  ];
  const text = renderText({ items: [item], findings });

  test('are numbered in the signed order, before the checklist', () => {
    expect(text).toMatch(/F1 · Critical.*Gas leak.*F2 · Low.*Faded sign.*F3.*Dim lamp.*Checklist/);
  });

  test('are counted by severity', () => {
    expect(text).toContain('Critical: 1 · Low: 2');
  });

  test('show their immediate action', () => {
    expect(text).toContain('Immediate action Shut valve');
  });

  test('name their item', () => {
    expect(text).toContain('Faded sign Item 5 · Exit routes are clear');
  });

  test('state that they have no item', () => {
    expect(text).toContain('Gas leak Not linked to a checklist item');
  });

  test('are referenced from their item', () => {
    expect(text).toContain('clear Compliant 2027-01-07 09:00 Finding F2 · Low Finding F3 · Low');
  });

  test('are stated to be absent', () => {
    expect(renderText()).toContain('No findings were recorded.');
  });
});

describe('checklist', () => {
  test('shows an item with its answer, time and comment', () => {
    const item = buildAnsweredItem({ text: 'Guards fit', value: 'noncompliant', comment: 'Loose' });

    expect(renderText({ items: [item] })).toContain(
      '1 Guards fit Non-compliant 2027-01-07 09:00 Comment Loose',
    );
  });

  test('shows an unanswered item with no time', () => {
    const items = buildItemsWithValues([null]);

    expect(renderText({ items })).toContain('Item 1 Not answered Signature');
  });

  test('scores each section', () => {
    const items = [
      buildAnsweredItem({ section: 'Fire', value: 'noncompliant' }),
      buildAnsweredItem({ section: 'Electrical', order: 1 }),
    ];

    expect(renderText({ items })).toMatch(/Fire 0% · 1\/1 answered.*Electrical 100% · 1\/1/);
  });

  test("adds the offset to a time whose offset differs from the signing time's", () => {
    const item = buildAnsweredItem({ answeredAt: '2027-01-06T23:20:00.000-05:00' });

    expect(renderText({ items: [item] })).toContain('Compliant 2027-01-06 23:20 (UTC-05:00)');
  });
});

test('captions each photo with its owner, number and origin', () => {
  const text = renderText({
    items: [buildAnsweredItem({ photos: [buildPhoto(), buildPhoto()] })],
    findings: [buildFinding({ photos: [buildPhoto()] })],
  });

  expect(text).toContain('F1, photo 1/1 Taken 2027-01-07 09:00');
  expect(text).toContain('Item 1, photo 2/2 Taken 2027-01-07 09:00');
});

test('shows the signer and the signing time', () => {
  const signature = { signerName: 'Luis Vega', strokes: SIGNATURE_STROKES };

  expect(renderText({ signature })).toContain('Signed by Luis Vega Date and time 2027-01-07 09:41');
});

test('shows the representative’s statement, name, role and signing time', () => {
  expect(renderText({ representativeSignature: buildRepresentativeSignature() })).toContain(
    'I was shown the results. Signed by Luis Vega Job title or role Shift lead Date and time 2027-01-07 09:38',
  );
});

test('has no representative’s block if none signed', () => {
  expect(renderText()).not.toContain('Area representative');
});

test('escapes markup in every text field', () => {
  const name = '</style><script>';
  const item = buildAnsweredItem({ section: name, text: name, comment: name });

  const html = renderHtml({
    reportNumber: name,
    timeZone: name,
    team: { name },
    site: { name },
    zone: { name },
    template: { name, version: 1 },
    inspector: { displayName: name },
    equipmentId: name,
    remarks: name,
    items: [item],
    findings: [buildFinding({ itemId: item.id, description: name, immediateAction: name })],
    signature: { signerName: name, strokes: SIGNATURE_STROKES },
    representativeSignature: buildRepresentativeSignature({
      signerName: name,
      role: name,
      statement: name,
    }),
  });

  expect(html).not.toContain('<script');
});

test('does not expand translation syntax in a name', () => {
  const template = { name: '{{version}} $t(terms.site) $&', version: 3 };

  expect(renderText({ template })).toContain('{{version}} $t(terms.site) $&amp;, v3');
});

describe('earlier findings', () => {
  const EARLIER_TIME = '2026-12-20T23:30:00.000-05:00';

  function renderStillOpenText(overrides) {
    const item = buildAnsweredItem({ value: 'noncompliant', text: 'Exits are clear' });
    const finding = buildFinding({ itemId: item.id, createdAt: EARLIER_TIME, ...overrides });
    return renderText({ items: [item], stillOpenFindings: [finding] });
  }

  test.each([
    ['summary', '0 New findings 1 Still open'],
    ['findings', 'Medium Still open since 2026-12-20 Pallets block the east exit Item 1'],
    ['checklist', 'Non-compliant 2027-01-07 09:00 Still open since 2026-12-20 · Medium'],
  ])('a still-open finding is in the %s', (_, expectedText) => {
    expect(renderStillOpenText()).toContain(expectedText);
  });

  test('a report with only a still-open finding does not say that it has no findings', () => {
    expect(renderStillOpenText()).not.toContain('No findings');
  });

  test('a still-open finding that was done says so', () => {
    expect(renderStillOpenText({ status: 'done' })).toContain('It had been marked done.');
  });

  test('a repeat has the date of the earlier close', () => {
    const findings = [buildFinding({ repeatOf: { closedAt: EARLIER_TIME } })];

    expect(renderText({ findings })).toContain('Repeat of a finding closed on 2026-12-20');
  });
});
