export default {
  title: 'Emails',
  explanation: 'Sign-in codes and account notices are always sent.',
  offline: 'You are offline. Changing your emails needs a network.',
  loadFailed: 'Your email settings could not be loaded. {{reason}}',

  reporter: 'Recorded by',
  recorded: 'Recorded',
  status: 'Status',
  roundDueDate: 'Was due',
  more: '… and {{count, number}} more',
  footer:
    'To stop these emails, open Account in Rondalog and switch off “{{settingName}}”. You get them as a member of {{teamName}}.',

  criticalFinding: {
    setting: 'Critical findings',
    hint: 'When a colleague marks a finding as Critical',
    subject_one: 'Critical finding: {{location}}',
    subject_other: '{{count, number}} critical findings in {{teamName}}',
    introduction_one: 'This finding was marked as Critical by {{actorName}}.',
    introduction_other: '{{count, number}} findings were marked as Critical by {{actorName}}.',
    instruction: 'Open Findings in Rondalog to see any photos and plan the corrective action.',
  },
  assignment: {
    setting: 'Plans assigned to me',
    hint: 'When a colleague makes you responsible',
    subject_one: 'Action plan assigned to you: {{location}}',
    subject_other: '{{count, number}} action plans assigned to you in {{teamName}}',
    introduction_one: 'You were made responsible for this action plan by {{actorName}}.',
    introduction_other:
      'You were made responsible for {{count, number}} action plans by {{actorName}}.',
    instruction: 'Open Findings in Rondalog and tap Mine to see your plans and record progress.',
  },
  digest: {
    setting: 'Daily summary',
    hint: {
      supervisor: 'The team’s overdue plans, plans ready to close and missed rounds, if any',
      inspector: 'Your overdue plans and missed rounds, if any',
    },
    subject: '{{counts}} ({{date}})',
    introduction: {
      supervisor: 'This is what needs attention in your team on {{date}}.',
      inspector: 'This is what needs your attention on {{date}}.',
    },
    overdue_one: '{{count, number}} overdue plan',
    overdue_other: '{{count, number}} overdue plans',
    readyToClose_one: '{{count, number}} plan ready to close',
    readyToClose_other: '{{count, number}} plans ready to close',
    missed_one: '{{count, number}} missed round',
    missed_other: '{{count, number}} missed rounds',
    instruction:
      'In Rondalog, plans are under Findings and rounds under Schedules. Work that has not synced yet is not counted here.',
  },
};
