import { runWithDatabase } from '@rondalog/server/src/database/dataSource.js';
import { Site } from '@rondalog/server/src/locations/location.entities.js';
import { Team, User } from '@rondalog/server/src/team/team.entities.js';
import { createTeam } from '@rondalog/server/src/team/teams.js';
import { createUser } from '@rondalog/server/src/users/userRecords.js';

import { DEMO_TEAM, SEED_TEAM_SETTINGS, SEED_TEAMS } from './teams.js';

async function createSeedTeams(transaction) {
  for (const { name, supervisor, inspectors } of SEED_TEAMS) {
    const { team } = await createTeam(transaction, {
      ...supervisor,
      name,
      ...SEED_TEAM_SETTINGS,
    });
    for (const inspector of inspectors) {
      await createUser(transaction, { ...inspector, teamId: team.id, role: 'inspector' });
    }
  }
}

async function listLogins(manager) {
  const logins = [];
  for (const { name, supervisor, inspectors } of SEED_TEAMS) {
    for (const { email } of [supervisor, ...inspectors]) {
      const user = await manager.findOneBy(User, { email, active: true });
      if (user) {
        logins.push({ email, role: user.role, teamName: name });
      }
    }
  }
  return logins;
}

/**
 * Migrates the database and, if it has no team, creates SEED_TEAMS.
 * Returns `[{ email, role, teamName }]` for the seeded users who can sign in.
 */
export function seedDatabase(databaseUrl) {
  return runWithDatabase(databaseUrl, async (manager) => {
    if (!(await manager.exists(Team))) {
      await manager.transaction(createSeedTeams);
    }
    return listLogins(manager);
  });
}

/** Resolves to true if the database has the demo team, and that team has no site. */
export function isDemoTeamEmpty(databaseUrl) {
  return runWithDatabase(databaseUrl, async (manager) => {
    const supervisor = await manager.findOneBy(User, { email: DEMO_TEAM.supervisor.email });
    return supervisor !== null && !(await manager.existsBy(Site, { teamId: supervisor.teamId }));
  });
}
