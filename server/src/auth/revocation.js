import { Passkey } from '../passkeys/passkey.entities.js';
import { User } from '../team/team.entities.js';
import { Session } from './session.entities.js';
import { SignInCode } from './signInCode.entities.js';

/**
 * Locks and returns the row of a user. A session can add a passkey and a passkey can add a session,
 * so both do that under this lock: otherwise the new one could outlive a concurrent revocation.
 */
export function lockUser(transaction, { teamId, id }) {
  return transaction.findOne(User, { where: { teamId, id }, lock: { mode: 'for_no_key_update' } });
}

/** Revokes everything with which a phone could act as `user` without a new sign-in code. */
export async function revokeCredentials(transaction, { teamId, id, email }) {
  await lockUser(transaction, { teamId, id });
  await transaction.update(SignInCode, { email }, { remainingAttemptCount: 0 });
  await transaction.delete(Session, { teamId, userId: id });
  await transaction.delete(Passkey, { teamId, userId: id });
}
