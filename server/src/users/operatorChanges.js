// The user changes that the operator's commands make.
import { userSchema } from '@rondalog/domain/team.js';
import { z } from 'zod';

import { revokeCredentials } from '../auth/revocation.js';
import { findRecord } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { Team, User } from '../team/team.entities.js';
import {
  assertSupervisorRemains,
  logUserChange,
  saveUserChange,
  USER_CHANGE_LOG_CONTEXT,
} from './userChanges.js';

const loggedChangeSchema = z.object({ user: userSchema, signOut: z.boolean().default(false) });

async function applyChanges(teamWrite, { id, changes, signOut }) {
  const previous = await findRecord(teamWrite, 'users', id);
  const user = { ...previous, ...changes };
  // An AuditEvent needs a user as its actor, so the action names the operator.
  await saveUserChange(teamWrite, { actor: user, action: 'operator_update', previous, user });
  if (signOut) {
    await revokeCredentials(teamWrite.manager, user);
  }
  return user;
}

/** Applies `changes` (`email`, `role`, `active`) to the user who has `email`, and returns the user. */
export async function updateUserByEmail(manager, { email, changes, signOut }) {
  const stored = await manager.findOneBy(User, { email });
  if (!stored) {
    throw new Error(`email: ${email} does not belong to a user`);
  }
  const user = await runTeamWrite(manager, { teamId: stored.teamId }, async (teamWrite) => {
    const changedUser = await applyChanges(teamWrite, { id: stored.id, changes, signOut });
    await assertSupervisorRemains(teamWrite);
    return changedUser;
  });
  logUserChange({ user, signOut });
  return user;
}

/** Returns the changes that logUserChange wrote among `lines`, an iterable of JSON log lines. */
export async function readLoggedChanges(lines) {
  const changes = [];
  for await (const line of lines) {
    if (line.includes(`"context":"${USER_CHANGE_LOG_CONTEXT}"`)) {
      changes.push(loggedChangeSchema.parse(JSON.parse(line)));
    }
  }
  return changes;
}

/**
 * Repeats the logged `changes` in order, in one transaction. A missing user is created with the logged
 * id, under which their phone keeps their work. Returns the changes skipped for a missing team.
 */
export function replayUserChanges(manager, changes) {
  return manager.transaction(async (transaction) => {
    const skippedChanges = [];
    for (const change of changes) {
      const { user, signOut } = change;
      if (await transaction.existsBy(Team, { id: user.teamId })) {
        await runTeamWrite(transaction, { teamId: user.teamId }, (teamWrite) =>
          applyChanges(teamWrite, { id: user.id, changes: user, signOut }),
        );
      } else {
        skippedChanges.push(change);
      }
    }
    return skippedChanges;
  });
}
