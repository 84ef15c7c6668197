export default {
  title: 'Team',
  search: 'Search members',
  empty: 'Add your colleagues, so that they can sign in and inspect.',
  offline: 'You are offline. Team changes need a network.',
  ownName: '{{name}} (you)',

  add: 'Add member',
  name: 'Name',
  addExplanation:
    'We email them how to sign in. Check the address: it is their sign-in, and cannot be changed in the app.',
  addAndEmail: 'Add and send email',
  added: 'Added. An email that says how to sign in is on its way.',

  member: 'Member',
  memberMissing: 'This member is no longer on this phone. Go back to Team.',
  activity: 'Activity',
  lastSync: 'Last synced {{time}}',
  neverSynced: 'No sync recorded yet',
  checkingLastSync: 'Checking…',
  lastSyncUnknown: 'Unknown until the server is reached',

  rename: 'Rename',
  renameTitle: 'Rename member',
  renameEffect: 'Reports that are already signed keep the old name.',

  role: 'Role',
  roles: {
    inspector: {
      description: 'Runs and signs their own inspections, and follows up findings.',
      assign: 'Make inspector',
      question: 'Make inspector?',
      effect:
        '{{name}} will see only their own inspections, and can no longer close findings or manage templates and the team.',
    },
    supervisor: {
      description:
        'Inspects, sees everyone’s inspections, closes findings, and manages templates and the team.',
      assign: 'Make supervisor',
      question: 'Make supervisor?',
      effect:
        '{{name}} will see everyone’s inspections, and can close findings and manage templates and the team.',
    },
  },
  ownDemotion:
    'You will see only your own inspections, and lose Templates and Team at once. Only another supervisor can undo this.',

  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate member?',
  deactivateMessage:
    '{{lastSync}}. Any unsent work waits on their phone until they are reactivated.\n\n{{name}} will be signed out everywhere and lose their passkeys. Work that has synced stays with the team.',
  ownDeactivation: 'Only another supervisor can deactivate you.',
  deactivated: 'Deactivated',
  deactivatedNotice:
    'Deactivated. Once reactivated, they sign in with a code, and any work waiting on their phone is sent.',
  reactivate: 'Reactivate',
};
