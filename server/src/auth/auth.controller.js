import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '@rondalog/domain/auth.js';

import { Public } from './auth.decorators.js';
import { SessionService } from './session.service.js';
import { SignInCodeService } from './signInCode.service.js';

@Controller('auth')
@Dependencies(SignInCodeService, SessionService)
export class AuthController {
  constructor(signInCodeService, sessionService) {
    this.signInCodeService = signInCodeService;
    this.sessionService = sessionService;
  }

  @Public()
  @Post('code')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(Body({ schema: codeRequestSchema }))
  async requestCode({ email }) {
    await this.signInCodeService.issueCode(email);
  }

  @Public()
  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: verifyRequestSchema }))
  async verifyCode({ email, code }) {
    const user = await this.signInCodeService.verifyCode(email, code);
    return this.sessionService.createSession(user);
  }

  @Public()
  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: refreshRequestSchema }))
  refreshSession({ refreshToken }) {
    return this.sessionService.refreshSession(refreshToken);
  }

  @Public()
  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(Body({ schema: refreshRequestSchema }))
  async signOut({ refreshToken }) {
    await this.sessionService.deleteSession(refreshToken);
  }
}
