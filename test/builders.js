// Each builder returns a valid value; a test passes only the fields that matter to it.
import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-07T09:00:00.000+01:00';
const UTC_TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const SIGNATURE_STROKES = [
  [
    [60, 160],
    [140, 60],
    [220, 170],
    [480, 110],
  ],
];

export function buildTeam(overrides) {
  return {
    id: randomUUID(),
    name: 'Test team',
    language: 'en',
    timeZone: 'Europe/Madrid',
    createdAt: UTC_TIMESTAMP,
    logoId: null,
    logoSha256: null,
    ...overrides,
  };
}

export function buildUser(overrides) {
  const id = randomUUID();
  return {
    id,
    teamId: randomUUID(),
    email: `user-${id.slice(0, 8)}@example.com`,
    displayName: 'Ana Ruiz',
    role: 'inspector',
    active: true,
    ...overrides,
  };
}

export function buildItem(overrides) {
  return {
    id: randomUUID(),
    section: 'Section A',
    order: 0,
    text: 'Item 1',
    guidance: null,
    required: true,
    photoRequired: false,
    ...overrides,
  };
}

/** Returns "Item 1", "Item 2"… with `sectionSizes[0]` in "Section A", the next in "Section B"… */
export function buildItems(sectionSizes, overrides) {
  return sectionSizes
    .flatMap((size, index) => Array(size).fill(`Section ${String.fromCharCode(65 + index)}`))
    .map((section, order) =>
      buildItem({ section, order, text: `Item ${order + 1}`, ...overrides }),
    );
}

export function buildTemplate(overrides) {
  return {
    id: randomUUID(),
    name: 'Test checklist',
    type: 'physical',
    version: 1,
    active: true,
    items: buildItems([2]),
    updatedAt: UTC_TIMESTAMP,
    ...overrides,
  };
}

export function buildPhoto(overrides) {
  return {
    id: randomUUID(),
    sha256: '0'.repeat(64),
    width: 1600,
    height: 1200,
    takenAt: TIMESTAMP,
    captureSource: 'camera',
    ...overrides,
  };
}

export function buildFinding(overrides) {
  return {
    id: randomUUID(),
    itemId: null,
    reporterId: randomUUID(),
    description: 'Pallets block the east exit',
    severity: 'medium',
    immediateAction: '',
    status: 'open',
    dueDate: null,
    createdAt: TIMESTAMP,
    deletedAt: null,
    photos: [],
    ...overrides,
  };
}

/** Returns an item as signed content holds it; `value` null leaves it unanswered. */
export function buildAnsweredItem({ value = 'compliant', comment = '', ...overrides } = {}) {
  const { answeredAt = value && TIMESTAMP, ...itemOverrides } = overrides;
  return buildItem({ answer: { value, comment, answeredAt }, photos: [], ...itemOverrides });
}

export function buildRepresentativeSignature(overrides) {
  return {
    signerName: 'Luis Vega',
    role: 'Shift lead',
    statement: 'I was shown the results.',
    strokes: [
      [
        [80, 60],
        [420, 150],
      ],
    ],
    signedAt: '2027-01-07T09:38:00.000+01:00',
    ...overrides,
  };
}

export function buildCompletedContent(overrides) {
  return {
    formatVersion: 1,
    inspectionId: randomUUID(),
    reportNumber: '20270107-4F9A2C',
    language: 'en',
    type: 'physical',
    team: { id: randomUUID(), name: 'Test team', logo: null },
    site: { id: randomUUID(), name: 'Plant North' },
    zone: { id: randomUUID(), name: 'Boiler Room' },
    template: { id: randomUUID(), name: 'Test checklist', version: 1 },
    inspector: { id: randomUUID(), displayName: 'Ana Ruiz' },
    equipmentId: '',
    remarks: '',
    startedAt: TIMESTAMP,
    items: [buildAnsweredItem()],
    findings: [],
    stillOpenFindings: [],
    completedAt: '2027-01-07T09:41:00.000+01:00',
    timeZone: 'Europe/Madrid',
    signature: { signerName: 'Ana Ruiz', strokes: SIGNATURE_STROKES },
    representativeSignature: null,
    ...overrides,
  };
}
