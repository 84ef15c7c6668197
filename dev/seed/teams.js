import { DEFAULT_LANGUAGE } from '@rondalog/domain/i18n.js';

export const SEED_TEAM_SETTINGS = { language: DEFAULT_LANGUAGE, timeZone: 'UTC' };

export const DEMO_TEAM = {
  name: 'Demo Steelworks',
  supervisor: { email: 'supervisor@example.com', displayName: 'Marta Vidal' },
  inspectors: [
    { email: 'inspector@example.com', displayName: 'Daniel Okafor' },
    { email: 'inspector2@example.com', displayName: 'Priya Nair' },
  ],
};

/** The teams of the fake API, and of a development database that had none. */
export const SEED_TEAMS = [
  {
    name: 'New Team',
    supervisor: { email: 'new@example.com', displayName: 'Alex Morgan' },
    inspectors: [],
  },
  DEMO_TEAM,
];
