export default {
  action: 'Void inspection',
  title: 'Void this inspection?',
  placeholder: 'For example, wrong zone',
  consequences:
    'This cannot be undone. The inspection is kept, but its report is marked void and it no longer counts in scores or schedules. Its findings stay as they are.',
  confirm: 'Void',
  status: 'Void',
  voidedAt: 'Voided on',
  voidedBy: 'Voided by',
  explanation: 'It does not count in scores or schedules. Its findings stay as they are.',
  stamp: 'VOID',
  reportHeading: 'This report is void',
  reportExplanation: 'A supervisor voided this inspection. Do not rely on this report.',
};
