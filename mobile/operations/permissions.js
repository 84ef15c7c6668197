import { isSupervisor } from '@rondalog/domain/permissions.js';

import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';

export async function assertSupervisor(edit) {
  if (!isSupervisor(await getUser(edit, edit.userId))) {
    throw new AppError('supervisor_required', `User ${edit.userId} is not a supervisor`);
  }
}
