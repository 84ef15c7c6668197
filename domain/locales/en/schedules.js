export default {
  title: 'Schedules',
  all: 'All schedules',
  new: 'New schedule',
  edit: 'Edit schedule',
  search: 'Search schedules',
  mine: 'Assigned to me',
  empty: {
    supervisor: 'No schedules yet. Tap New schedule to set up an inspection that repeats.',
    inspector: 'No schedules yet. A supervisor can set up inspections that repeat.',
  },
  noneAssigned: 'You have no schedules. Turn off “Assigned to me” to see your team’s.',

  ownRounds: 'Your rounds due ({{roundCount}})',
  teamRounds: 'Team’s rounds due ({{roundCount}})',
  nothingDue: 'No rounds are due.',
  pausedCount_one: '{{count}} schedule is paused.',
  pausedCount_other: '{{count}} schedules are paused.',

  dueOn: 'Due {{date}}',
  nextOn: 'Next: {{date}}',
  missedRound: 'Previous round missed ({{date}})',
  paused: 'Paused',
  pauseReason: {
    siteArchived: 'The site is archived.',
    siteDeleted: 'The site was deleted.',
    zoneArchived: 'The zone is archived.',
    zoneDeleted: 'The zone was deleted.',
    templateInactive: 'The template is inactive.',
    inspectorInactive: 'The inspector is deactivated.',
  },

  interval: 'Repeats',
  intervals: {
    daily: 'Daily',
    weekdays: 'Monday to Friday',
    weekly: 'Weekly',
    monthly: 'Monthly',
    quarterly: 'Quarterly',
    yearly: 'Yearly',
  },
  window: {
    daily: 'Each round must be signed on its day.',
    weekdays: 'Each round must be signed on its day. Friday’s can be done late, until Sunday.',
    early:
      'A round opens {{dayCount}} days before it is due. It is missed if it is not signed before the next one opens.',
  },
  firstDueDate: 'First due date',
  chooseInspector: 'Choose an inspector',
  chooseInterval: 'Choose how often',
  inspectorRequired: 'Choose an inspector.',
  intervalRequired: 'Choose how often it repeats.',
  firstDueDatePast: 'Choose today or a later date to start from.',
  checkFields: 'Check the marked fields.',
  restartWarning:
    'This change restarts the schedule. Rounds that were due before today still count as done or missed.',

  recentRounds: 'Recent rounds',
  roundState: { done: 'Done', late: 'Done late', missed: 'Missed', due: 'Not done yet' },

  delete: 'Delete schedule',
  deleteTitle: 'Delete this schedule?',
  deleteMessage:
    'No more of its rounds will be due in {{zoneName}}. Those due before today still count as done or missed.',
};
