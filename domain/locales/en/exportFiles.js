// The texts inside an exported workbook or audit pack.
export default {
  sheet: {
    findings: 'Findings',
    answers: 'Answers',
    inspections: 'Inspections',
    rounds: 'Rounds',
    about: 'About',
    auditTrail: 'Audit trail',
  },
  column: {
    reportedAt: 'Reported',
    site: 'Site',
    zone: 'Zone',
    item: 'Item',
    description: 'Description',
    severity: 'Severity',
    status: 'Status',
    immediateAction: 'Immediate action',
    reporter: 'Reported by',
    rootCause: 'Root cause',
    correctiveAction: 'Corrective action',
    responsible: 'Responsible',
    committedDate: 'Committed date',
    isOverdue: 'Overdue',
    ageInDays: 'Age in days',
    closedAt: 'Closed',
    daysToClose: 'Days to close',
    closedBy: 'Closed by',
    closureNotes: 'Closure notes',
    lastSeenOpenAt: 'Last seen open',
    repeatOf: 'Repeat of',
    isReportedInPeriod: 'Reported in period',
    isClosedInPeriod: 'Closed in period',
    reportNumber: 'Report',
    isInspectionVoided: 'Inspection voided',
    findingId: 'Finding ID',
    inspectionId: 'Inspection ID',
    completedAt: 'Completed',
    isVoided: 'Voided',
    template: 'Template',
    section: 'Section',
    itemNumber: 'Item number',
    answer: 'Answer',
    comment: 'Comment',
    answeredAt: 'Answered',
    photoCount: 'Photos',
    stillOpenSince: 'Still open since',
    itemId: 'Item ID',
    inspector: 'Inspector',
    score: 'Score',
    compliantCount: 'Compliant',
    noncompliantCount: 'Non-compliant',
    notApplicableCount: 'Not applicable',
    type: 'Type',
    templateVersion: 'Template version',
    equipmentId: 'Equipment ID',
    remarks: 'General remarks',
    startedAt: 'Started',
    signerName: 'Signed by',
    signedAt: 'Signing time in the report',
    voidedAt: 'Voided on',
    voidedBy: 'Voided by',
    voidReason: 'Reason for voiding',
    contentHash: 'SHA-256 of the signed content',
    dueDate: 'Due',
    interval: 'Interval',
    roundState: 'State',
    completionDate: 'Done on',
    scheduleId: 'Schedule ID',
    team: 'Team',
    fromDate: 'From',
    toDate: 'To',
    timeZone: 'Time zone',
    exportedAt: 'Exported',
    exportedBy: 'Exported by',
    contents: 'Contents',
    missingFileCount: 'Missing files',
    at: 'Time',
    user: 'Member',
    recordType: 'Record',
    subject: 'Item or finding',
    action: 'Action',
    field: 'Field',
    oldValue: 'Before',
    newValue: 'After',
    receivedAt: 'Received by the server',
    recordId: 'Record ID',
    eventId: 'Event ID',
  },
  roundState: {
    done: 'Done',
    missed: 'Missed',
    due: 'Due',
  },
  recordType: {
    inspections: 'Inspection',
    answers: 'Answer',
    photos: 'Photo',
    voids: 'Void',
    findings: 'Finding',
    actionPlans: 'Action plan',
  },
  action: {
    create: 'Created',
    update: 'Changed',
    delete: 'Deleted',
    complete: 'Signed',
    second_completion: 'Signed a second time',
    still_open: 'Seen still open',
    conflict: 'Change not kept',
    refuse: 'Change not accepted',
  },
  field: {
    contentHash: 'SHA-256 of the signed content',
    signedContent: 'Signed content',
    sha256: 'SHA-256 of the photo',
    originalPhotoId: 'Original photo',
    reopenCount: 'Times reopened',
    responsibleUserId: 'Responsible member',
    closedBy: 'Closed by',
    reason: 'Reason',
    errorCode: 'Reason code',
    inspectionId: 'Inspection ID',
  },
  contents: {
    workbook:
      'Inspections completed in the period, and findings that were unclosed at any time in it or are unclosed now. Statuses and ages are as of the export.',
    auditPack:
      'Inspections completed in the period, and findings that were unclosed at any time in it. Statuses and ages are as of the export.',
  },
  access: {
    supervisor: 'It covers the work of the whole team.',
    inspector:
      'It covers only the inspections of the person who exported it, and the findings that they recorded or are responsible for.',
  },
  // ASCII only, so that every ZIP tool shows the same names.
  path: {
    inspections: 'Inspections',
    findings: 'Findings',
    voided: 'VOIDED',
    report: 'Report.pdf',
    signature: 'Signature.png',
    signedContent: 'Signed-content.json',
    photo: 'Photo',
    closurePhoto: 'Closure-photo',
    awaitedPhoto: 'Pending-photo',
    unsignedPhoto: 'Unsigned-photo',
    workbook: 'Findings-and-answers.xlsx',
    auditTrail: 'Audit-trail.xlsx',
    missingFiles: 'MISSING-FILES.txt',
    readme: 'README.txt',
  },
  fileName: {
    workbook: 'Findings',
    auditPack: 'Audit pack',
  },
  missingFiles: {
    damaged:
      'These files were uploaded, but the server has lost them or its copies are damaged. Ask whoever runs the server to restore them from a backup, and then make a new pack.',
    notUploaded:
      'These files had not been uploaded when this pack was made. A new pack will have them once the phones that hold them have synced. A report is uploaded after its inspector first opens it.',
  },
  voidedReport:
    'The pack has no PDF of a voided inspection, so that none is mistaken for a valid report. This folder has what was signed, which you can also read here:',
  readme: {
    title: 'Rondalog audit pack',
    guide: `Findings-and-answers.xlsx
  Findings with their action plans, answers and inspections. Start here.
Audit-trail.xlsx
  Who changed what and when, for each inspection and finding.
Inspections
  A folder for each inspection, with its report, signature, photos and exactly what was signed. The folder's name has the last 6 characters of the report number. A marked photo has its original beside it.
  An Unsigned-photo was added on another phone, and is not part of the signed report.
  VOIDED means that a supervisor voided the inspection. VOIDED.txt replaces its report, and has the reason.
Findings
  Closure photos, and other photos that are in none of those inspections. A folder's name ends with the start of the Finding ID.
Logos
  The logos that the reports show.
MISSING-FILES.txt
  The files that had not been uploaded yet or are damaged, if there are any.
SHA256SUMS
  The SHA-256 of every other file. That of Signed-content.json is also printed on its report.
  Check them all on Linux with: sha256sum -c SHA256SUMS
  On macOS: shasum -a 256 -c SHA256SUMS
  For one file on Windows: certutil -hashfile Signed-content.json SHA256`,
  },
};
