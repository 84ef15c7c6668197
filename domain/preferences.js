// The bodies of the /me/preferences routes.
import { z } from 'zod';

import { LANGUAGES } from './i18n.js';

export const preferencesSchema = z.object({
  // The language of the user's mail. Null means the team's language.
  language: z.enum(LANGUAGES).nullable(),
  // Whether the user gets each kind of notification.
  criticalFindingEmail: z.boolean(),
  assignmentEmail: z.boolean(),
  digestEmail: z.boolean(),
});

export const preferenceChangesSchema = preferencesSchema.partial();

export const DEFAULT_PREFERENCES = {
  language: null,
  criticalFindingEmail: true,
  assignmentEmail: true,
  digestEmail: true,
};
