import { Catch } from '@nestjs/common';

import { sendError } from './errorReply.js';

@Catch()
export class ErrorFilter {
  catch(error, host) {
    sendError(error, host.switchToHttp().getResponse());
  }
}
