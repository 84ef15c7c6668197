/** The teams that `npm run dev` creates in a database that has none. */
export const SEED_TEAMS = [
  {
    name: 'New Team',
    supervisor: { email: 'new@example.com', displayName: 'Alex Morgan' },
    inspectors: [],
  },
  {
    name: 'Demo Steelworks',
    supervisor: { email: 'supervisor@example.com', displayName: 'Marta Vidal' },
    inspectors: [
      { email: 'inspector@example.com', displayName: 'Daniel Okafor' },
      { email: 'inspector2@example.com', displayName: 'Priya Nair' },
    ],
  },
];
