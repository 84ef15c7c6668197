import { z } from 'zod';

import { teamSchema, userSchema } from './team.js';
import { templateSchema } from './templates.js';

export const pullResponseSchema = z.object({
  serverChanges: z.object({
    teams: z.array(teamSchema),
    users: z.array(userSchema),
    templates: z.array(templateSchema),
  }),
  nextCursor: z.iso.datetime(),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime(),
});
