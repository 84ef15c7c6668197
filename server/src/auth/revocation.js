import { Session } from './session.entities.js';
import { SignInCode } from './signInCode.entities.js';

/** Revokes everything with which a phone could act as `user` without a new sign-in code. */
export async function revokeCredentials(manager, { teamId, id, email }) {
  await manager.update(SignInCode, { email }, { remainingAttemptCount: 0 });
  await manager.delete(Session, { teamId, userId: id });
}
