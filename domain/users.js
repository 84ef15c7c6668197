// The bodies of POST /users and PATCH /users/:id.
import { emailSchema } from './auth.js';
import { userSchema } from './team.js';

export const newUserSchema = userSchema
  .pick({ displayName: true, role: true })
  .extend({ email: emailSchema });

export const userChangesSchema = userSchema
  .pick({ displayName: true, role: true, active: true })
  .partial();
