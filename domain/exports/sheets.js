// A row is an object with a value for each column of its sheet. A `timestamp` is ISO 8601 with any
// UTC offset, a `date` is YYYY-MM-DD, and a `percentage` is 0 to 100. Widths are in characters.

const NAME = { type: 'text', width: 22 };
const TERM = { type: 'text', width: 16 };
const SENTENCE = { type: 'text', width: 48 };
const ID = { type: 'text', width: 40 };
const HASH = { type: 'text', width: 70 };
const FLAG = { type: 'text', width: 13 };
const COUNT = { type: 'integer', width: 13 };
const PERCENTAGE = { type: 'percentage', width: 17 };
const DATE = { type: 'date', width: 15 };
const TIMESTAMP = { type: 'timestamp', width: 18 };

const INSPECTION_COLUMNS = {
  completedAt: TIMESTAMP,
  reportNumber: NAME,
  isVoided: FLAG,
  site: NAME,
  zone: NAME,
  template: NAME,
};

const COLUMNS_BY_SHEET = {
  findings: {
    reportedAt: TIMESTAMP,
    site: NAME,
    zone: NAME,
    item: SENTENCE,
    description: SENTENCE,
    severity: TERM,
    status: TERM,
    immediateAction: SENTENCE,
    reporter: NAME,
    rootCause: SENTENCE,
    correctiveAction: SENTENCE,
    responsible: NAME,
    committedDate: DATE,
    isOverdue: FLAG,
    ageInDays: COUNT,
    closedAt: TIMESTAMP,
    daysToClose: COUNT,
    closedBy: NAME,
    closureNotes: SENTENCE,
    lastSeenOpenAt: TIMESTAMP,
    repeatOf: ID,
    isReportedInPeriod: FLAG,
    isClosedInPeriod: FLAG,
    reportNumber: NAME,
    isInspectionVoided: FLAG,
    findingId: ID,
    inspectionId: ID,
  },
  answers: {
    ...INSPECTION_COLUMNS,
    section: NAME,
    itemNumber: COUNT,
    item: SENTENCE,
    answer: TERM,
    comment: SENTENCE,
    answeredAt: TIMESTAMP,
    photoCount: COUNT,
    stillOpenSince: TIMESTAMP,
    findingId: ID,
    itemId: ID,
    inspectionId: ID,
  },
  inspections: {
    ...INSPECTION_COLUMNS,
    inspector: NAME,
    score: PERCENTAGE,
    compliantCount: COUNT,
    noncompliantCount: COUNT,
    notApplicableCount: COUNT,
    type: TERM,
    templateVersion: COUNT,
    equipmentId: NAME,
    remarks: SENTENCE,
    startedAt: TIMESTAMP,
    signerName: NAME,
    signedAt: TIMESTAMP,
    voidedAt: TIMESTAMP,
    voidedBy: NAME,
    voidReason: SENTENCE,
    contentHash: HASH,
    inspectionId: ID,
  },
  rounds: {
    dueDate: DATE,
    site: NAME,
    zone: NAME,
    template: NAME,
    inspector: NAME,
    interval: NAME,
    roundState: TERM,
    completionDate: DATE,
    scheduleId: ID,
  },
  about: {
    team: NAME,
    site: NAME,
    fromDate: DATE,
    toDate: DATE,
    timeZone: NAME,
    exportedAt: TIMESTAMP,
    exportedBy: NAME,
    contents: SENTENCE,
  },
  auditTrail: {
    at: TIMESTAMP,
    user: NAME,
    reportNumber: NAME,
    recordType: TERM,
    subject: SENTENCE,
    action: NAME,
    field: NAME,
    oldValue: SENTENCE,
    newValue: SENTENCE,
    receivedAt: TIMESTAMP,
    inspectionId: ID,
    findingId: ID,
    recordId: ID,
    eventId: ID,
  },
};

/** Returns the sheet's translated `name`, and its `columns` as `{ key, heading, type, width }`. */
export function describeSheet(t, sheetKey) {
  const columns = Object.entries(COLUMNS_BY_SHEET[sheetKey]).map(([key, column]) => ({
    key,
    heading: t(`exportFiles.column.${key}`),
    ...column,
  }));
  return { name: t(`exportFiles.sheet.${sheetKey}`), columns };
}
