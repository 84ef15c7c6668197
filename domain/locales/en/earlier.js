export default {
  heading_one: 'Earlier finding, not closed',
  heading_other: '{{count}} earlier findings, not closed',
  stillOpen: 'Still open',
  stillOpenSince: 'Still open since {{date}}',
  stillOpenHeading: 'Still open from earlier inspections',
  newFindings: 'New findings',
  noNewFindings: 'No new findings were recorded.',
  repeat: 'Repeat',
  repeatOf: 'Repeat of a finding closed on {{date}}',
};
