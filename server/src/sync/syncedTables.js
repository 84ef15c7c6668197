import { Team, User } from '../team/team.entities.js';
import { Template } from '../templates/template.entities.js';

function toTeamRecord({ id, name, language, timeZone, createdAt }) {
  return { id, name, language, timeZone, createdAt };
}

function toUserRecord({ id, email, displayName, role, teamId, active }) {
  return { id, email, displayName, role, teamId, active };
}

function toTemplateRecord({ id, teamId, name, type, version, active, items, updatedAt }) {
  return { id, teamId, name, type, version, active, items, updatedAt };
}

/** The tables that a pull reads. `entityType` is the key in `serverChanges`. */
export const SYNCED_TABLES = [
  { entityType: 'teams', entity: Team, teamColumn: 'id', toRecord: toTeamRecord },
  { entityType: 'users', entity: User, teamColumn: 'teamId', toRecord: toUserRecord },
  { entityType: 'templates', entity: Template, teamColumn: 'teamId', toRecord: toTemplateRecord },
];
