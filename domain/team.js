import { z } from 'zod';

import { getLogoId } from './logos.js';
import { allowNull, idField, sha256Field } from './sync/fields.js';
import { nameSchema } from './text.js';

export const ROLES = ['inspector', 'supervisor'];

export const teamSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  language: z.string(),
  timeZone: z.string(),
  createdAt: z.iso.datetime(),
  logoId: allowNull(idField),
  logoSha256: allowNull(sha256Field),
});

export const teamChangesSchema = z
  .object({ name: nameSchema, logoSha256: sha256Field.nullable() })
  .partial();

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: nameSchema,
  role: z.enum(ROLES),
  teamId: z.uuid(),
  active: z.boolean(),
});

/** Returns `team` with the changes of teamChangesSchema. A null `logoSha256` removes the logo. */
export function applyTeamChanges(team, { name = team.name, logoSha256 = team.logoSha256 }) {
  return { ...team, name, logoId: logoSha256 && getLogoId(team.id, logoSha256), logoSha256 };
}
