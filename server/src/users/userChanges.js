import { ConflictException, Logger } from '@nestjs/common';
import { isSameRecord } from '@rondalog/domain/sync/records.js';

import { recordUserEvent } from '../audit/auditEvents.js';
import { revokeCredentials } from '../auth/revocation.js';
import { updatePauses } from '../schedules/pauses.js';
import { User } from '../team/team.entities.js';
import { saveUser } from './userRecords.js';

export const USER_CHANGE_LOG_CONTEXT = 'UserChanges';

const logger = new Logger(USER_CHANGE_LOG_CONTEXT);

/**
 * Stores `user`, with an AuditEvent by `actor`, unless it equals `previous`, which is null for a new
 * user. A change of address or of active state signs the user out everywhere.
 */
export async function saveUserChange(teamWrite, { actor, action, previous, user }) {
  if (previous && isSameRecord('users', previous, user)) {
    return;
  }
  await saveUser(teamWrite, user);
  await updatePauses(teamWrite, [user.id]);
  await recordUserEvent(teamWrite.manager, { actor, action, user, previous });
  // On reactivation too: a sign-in that overlapped the deactivation can have left a session.
  if (previous && (previous.active !== user.active || previous.email !== user.email)) {
    await revokeCredentials(teamWrite.manager, previous);
  }
}

export async function assertSupervisorRemains({ manager, teamId }) {
  if (!(await manager.existsBy(User, { teamId, role: 'supervisor', active: true }))) {
    throw new ConflictException('The team must keep an active supervisor', {
      errorCode: 'last_supervisor',
    });
  }
}

/**
 * Logs a committed `change`, which is `{ user, actorId?, signOut? }`, for `user:replay` to repeat after
 * a restore. It is a warning so that LOG_LEVEL=warn keeps it.
 */
export function logUserChange(change) {
  logger.warn('User changed', change);
}
