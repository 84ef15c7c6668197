import { ForbiddenException, Injectable } from '@nestjs/common';
import { isSupervisor } from '@rondalog/domain/permissions.js';

/** Runs after AuthGuard, which is global. */
@Injectable()
export class SupervisorGuard {
  canActivate(context) {
    if (!isSupervisor(context.switchToHttp().getRequest().user)) {
      throw new ForbiddenException('Only a supervisor may send this request', {
        errorCode: 'supervisor_required',
      });
    }
    return true;
  }
}
