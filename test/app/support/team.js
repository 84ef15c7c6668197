import { buildUser } from '../../builders.js';
import { openDrawerScreen } from './actions.js';
import { createSignedInPhone, launchApp } from './phone.js';
import { listLabels } from './queries.js';

export function createSupervisorPhone() {
  return createSignedInPhone({
    role: 'supervisor',
    displayName: 'Ana Ruiz',
    email: 'ana@example.com',
  });
}

/** Adds an inspector, who has never signed in, to the team on the server. Returns the user. */
export function addTeamMember({ server, team }, userFields) {
  const user = buildUser({
    teamId: team.id,
    role: 'inspector',
    displayName: 'Luis Vega',
    email: 'luis@example.com',
    ...userFields,
  });
  server.addTeam({ team, users: [user] });
  return user;
}

export async function launchTeam(phone) {
  await launchApp(phone);
  await openDrawerScreen('Team');
}

export function listMemberLabels() {
  return listLabels('button').filter((label) => label.includes('@'));
}
