export default {
  title: 'Home',
  openFindings: 'Open findings',
  overduePlans: 'Overdue action plans',
  readyToClose_one: '{{count, number}} plan ready to close',
  readyToClose_other: '{{count, number}} plans ready to close',
  drafts: 'Drafts',
  recent: 'Recent inspections',
  allInspections: 'All inspections',
  empty: 'No inspections yet. Add a site to begin.',
  onlyTeamDrafts: 'You have no drafts. Your team’s drafts are under Inspections.',
};
