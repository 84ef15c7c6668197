export default {
  title: 'Inspections',
  completedTitle: 'Inspection',
  empty: 'No inspections yet. Tap New inspection to begin.',
  continue: 'Continue',
  startedAt: 'Draft, started {{time}}',
  signedAt: 'Signed {{time}}',
  findingCount_zero: 'no findings',
  findingCount_one: '{{count}} finding',
  findingCount_other: '{{count}} findings',
  score: '{{score}}%',
  noScore: 'No score',

  search: 'Search inspections',
  noMatches: 'No inspection matches your search and filters.',
  clearFilters: 'Clear filters',
  allSites: 'All sites',
  status: 'Status',
  anyStatus: 'Any status',
  date: 'Date',
  anyDate: 'Any date',
  today: 'Today',
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',

  new: 'New inspection',
  start: 'Start',
  chooseTemplate: 'Choose a template',
  chooseTypeFirst: 'Choose a type first',
  noTemplatesOfType: 'No templates of this type',
  templatesMissing: 'This phone has no templates yet. Connect to a network to download them.',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',

  deleteDraft: 'Delete draft',
  deleteDraftTitle: 'Delete draft?',
  deleteDraftMessage_zero:
    'The answers and photos of the draft for “{{zoneName}}” will be deleted.',
  deleteDraftMessage_one:
    'The answers and photos of the draft for “{{zoneName}}” will be deleted. Its saved finding stays in Findings.',
  deleteDraftMessage_other:
    'The answers and photos of the draft for “{{zoneName}}” will be deleted. Its {{count}} saved findings stay in Findings.',
};
