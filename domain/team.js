import { z } from 'zod';

import { nameSchema } from './text.js';

export const ROLES = ['inspector', 'supervisor'];

export const teamSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  language: z.string(),
  timeZone: z.string(),
  createdAt: z.iso.datetime(),
});

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: nameSchema,
  role: z.enum(ROLES),
  teamId: z.uuid(),
  active: z.boolean(),
});
