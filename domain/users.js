// The bodies of the /users routes, and the rule that protects a team's last supervisor.
import { z } from 'zod';

import { emailSchema } from './auth.js';
import { isSupervisor } from './permissions.js';
import { userSchema } from './team.js';

export const newUserSchema = userSchema
  .pick({ displayName: true, role: true })
  .extend({ email: emailSchema });

export const userChangesSchema = userSchema
  .pick({ displayName: true, role: true, active: true })
  .partial();

export const lastSyncSchema = z.object({ lastSyncAt: z.iso.datetime().nullable() });

/** Returns true if `user` is the only active supervisor among the team's `users`. */
export function isLastSupervisor(user, users) {
  const supervisors = users.filter((member) => member.active && isSupervisor(member));
  return supervisors.length === 1 && supervisors[0].id === user.id;
}
