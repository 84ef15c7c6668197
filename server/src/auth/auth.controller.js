import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  codeRequestSchema,
  refreshRequestSchema,
  sessionResponseSchema,
  verifyRequestSchema,
} from '@rondalog/domain/auth.js';

import { ApiRoute } from '../openapi/openapi.decorators.js';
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
  @ApiRoute('Mail a sign-in code', { status: HttpStatus.NO_CONTENT })
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(Body({ schema: codeRequestSchema }))
  async requestCode({ email }) {
    await this.signInCodeService.issueCode(email);
  }

  @Public()
  @Post('verify')
  @ApiRoute('Sign in with a code', { schema: sessionResponseSchema })
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: verifyRequestSchema }))
  async verifyCode({ email, code }) {
    const user = await this.signInCodeService.verifyCode(email, code);
    return this.sessionService.createSession(user);
  }

  @Public()
  @Post('refresh')
  @ApiRoute('Get new tokens', { schema: sessionResponseSchema })
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: refreshRequestSchema }))
  refreshSession({ refreshToken }) {
    return this.sessionService.refreshSession(refreshToken);
  }

  @Public()
  @Post('sign-out')
  @ApiRoute('End a session', { status: HttpStatus.NO_CONTENT })
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(Body({ schema: refreshRequestSchema }))
  async signOut({ refreshToken }) {
    await this.sessionService.deleteSession(refreshToken);
  }
}
