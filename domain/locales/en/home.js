export default {
  title: 'Home',
  openFindings: 'Open findings',
  overduePlans: 'Overdue action plans',
  drafts: 'Drafts',
  recent: 'Recent inspections',
  allInspections: 'All inspections',
  empty: 'No inspections yet. Add a site to begin.',
  offline: 'Offline',
  syncFailed: '{{reason}} Your work is saved on this phone.',
};
