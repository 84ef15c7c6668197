export default {
  title: 'Sync',
  statusLabel: 'Sync status: {{status}}',
  status: {
    synced: 'Synced',
    syncing: 'Syncing',
    waiting: 'Saved on phone',
    offline: 'Offline',
    unreachable: 'Not synced',
    failed: 'Needs attention',
  },
  headline: {
    synced: 'Everything is synced',
    syncing: 'Syncing',
    waiting: 'Your work is saved on this phone',
    offline: 'Nothing is waiting to be sent',
    unreachable: 'The last sync did not finish',
    failed: 'Some work needs your attention',
  },
  lastSync: 'Last synced {{time}}',
  neverSynced: 'This phone has not synced yet',
  syncNow: 'Sync now',
  offline: 'You are offline. Rondalog syncs by itself when the network is back.',
  failed: '{{reason}} Your work is saved on this phone.',
  clockAhead:
    'At the last sync this phone’s clock was {{duration}} ahead. Reports print the phone’s time, so turn on automatic date and time in Settings.',
  clockBehind:
    'At the last sync this phone’s clock was {{duration}} behind. Reports print the phone’s time, so turn on automatic date and time in Settings.',

  progress: {
    start: 'Contacting the server…',
    push: 'Sending your changes…',
    pull: 'Getting your team’s changes…',
    upload_zero: 'Uploading…',
    upload_one: 'Uploading, {{count}} file left',
    upload_other: 'Uploading, {{count}} files left',
  },
  first: {
    title: 'Getting your team’s work…',
    received_zero: 'This can take a few minutes the first time.',
    received_one: '{{count}} update received',
    received_other: '{{count, number}} updates received',
    pending: 'Your team’s work is not on this phone yet.',
  },

  waiting: 'Waiting to be sent',
  nothingQueued: 'All the work that you have saved is safe on your team’s server.',
  queued: {
    inspections_one: '{{count}} inspection',
    inspections_other: '{{count}} inspections',
    voids_one: '{{count}} voided inspection',
    voids_other: '{{count}} voided inspections',
    answers_one: '{{count}} answer',
    answers_other: '{{count}} answers',
    findings_one: '{{count}} finding',
    findings_other: '{{count}} findings',
    actionPlans_one: '{{count}} action plan',
    actionPlans_other: '{{count}} action plans',
    sites_one: '{{count}} site',
    sites_other: '{{count}} sites',
    zones_one: '{{count}} zone',
    zones_other: '{{count}} zones',
    templates_one: '{{count}} template',
    templates_other: '{{count}} templates',
    schedules_one: '{{count}} schedule',
    schedules_other: '{{count}} schedules',
    photos_one: '{{count}} photo removal',
    photos_other: '{{count}} photo removals',
    photo_one: '{{count}} photo',
    photo_other: '{{count}} photos',
    signature_one: '{{count}} signature',
    signature_other: '{{count}} signatures',
    report_one: '{{count}} PDF report',
    report_other: '{{count}} PDF reports',
    history: 'The history of your changes',
  },
  delayedUploads_one: 'An upload did not go through. Rondalog will try again by itself.',
  delayedUploads_other: '{{count}} uploads did not go through. Rondalog will try again by itself.',

  problems: 'To review',
  review: 'Review',
  problemType: { refusal: 'Not accepted', failure: 'Upload failed', conflict: 'Changed elsewhere' },
  subject: {
    inspections: 'Inspection',
    voids: 'Voided inspection',
    findings: 'Finding',
    sites: 'Site',
    zones: 'Zone',
    templates: 'Template',
    schedules: 'Schedule',
    auditEvents: 'History entry',
  },
  failedFiles: 'Not uploaded: {{files}}.',
  // The keys are the server's `errorCode` values.
  reason: {
    outdated: 'A later change from another phone was kept. If yours is right, enter it again.',
    inspection_completed:
      'It was signed on another phone first, so these changes are not in the report.',
    inspection_deleted: 'This draft was deleted on another phone, so your changes were not kept.',
    second_completion:
      'It was also signed on another phone, and that report arrived first and stands. The version that you signed is kept in the inspection’s history. If you shared your PDF, share the report again.',
    second_void:
      'It was voided on another phone first, and that reason is on the report. Yours is kept in the inspection’s history.',
    not_voider:
      'The server lost this void when it was restored from a backup. It comes back when the supervisor who made it syncs. If they cannot, discard it and have a supervisor void the inspection again.',
    finding_closed: 'A supervisor closed this finding before your changes arrived.',
    finding_deleted: 'This finding was deleted on another phone, so your changes were not kept.',
    finding_protected:
      'It was not deleted, because work on it has started or it is in a signed report.',
    markup_discarded:
      'Your marks on a photo were not kept. Another phone first removed the photo, signed it or closed its finding.',
    photo_protected:
      'The photo was not removed, because it is in a signed report or a closed finding.',
    location_referenced:
      'It was archived instead of deleted, because an inspection or a finding uses it.',
    close_forbidden: 'Only a supervisor can close a finding. Ask one to close it.',
    reopen_forbidden: 'Only a supervisor can reopen a finding. Ask one to reopen it.',
    closure_incomplete: 'A finding needs closure notes before it can be closed.',
    not_reporter: 'Only the person who recorded a finding, or a supervisor, can delete it.',
    not_inspector: 'Only its inspector can change this inspection.',
    supervisor_required:
      'Only a supervisor can change a template or a schedule, or void an inspection. Ask one to make this change.',
    forbidden: 'Your account is not allowed to do this. Ask a supervisor.',
    invalid_record: 'Something in it is not valid. Correct it if you can, or tell a supervisor.',
    unsupported_format:
      'The server is older than this app. Ask a supervisor to have it updated, then try again.',
    payload_too_large: 'It is too large for the server. Tell a supervisor.',
    file_missing: 'The file is no longer on this phone. If it was a photo, take it again.',
    invalid_file: 'The file is damaged. If it is a photo, take it again.',
  },
  otherReason: {
    refusal: 'The server did not accept it. Try again, or tell a supervisor.',
    failure: 'Several tries did not get through. Try again where the signal is better.',
    conflict: 'A change from another phone was kept.',
  },
  field: {
    name: 'Name',
    active: 'In use',
    deleted: 'Deleted',
    photoRemoved: 'Photo removed',
    representativeSignature: 'Representative’s signature',
  },
  itemComment: 'Comment on “{{title}}”',
  localValue: 'Yours',
  serverValue: 'Kept',
  emptyValue: '(empty)',
  moreChanges: 'Show more ({{count}})',
  open: 'Open',
  tryAgain: 'Try again',
  keep: 'Keep',

  discardTitle: 'Discard for good?',
  discardMessage: {
    changes: 'Your changes to “{{name}}” will be lost. This phone will show what your team has.',
    inspections:
      'Everything in “{{name}}” that your team does not have yet will be lost: answers, photos, signature and report.',
    findings:
      'Everything in the finding “{{name}}” that your team does not have yet will be lost: its text, photos and action plan.',
    schedules: 'The schedule for “{{name}}” will be removed from this phone.',
    voids: 'This phone will no longer show “{{name}}” as void, unless a supervisor has voided it.',
    record:
      '“{{name}}” will be removed from this phone. If your team has a version of it, that one comes back.',
    files:
      'These files of “{{name}}” will never reach your team. A report that needs a missing photo cannot be created.',
  },
  dismissTitle: 'Dismiss this notice?',
  dismissMessage: 'Your version will no longer be shown. Note down what you still need first.',
};
