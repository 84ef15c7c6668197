import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { sessionResponseSchema } from '@rondalog/domain/auth.js';
import {
  authenticationOptionsSchema,
  authenticationSchema,
  passkeyListSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationSchema,
} from '@rondalog/domain/passkeys.js';

import { CurrentUser, Public } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
import { ApiIdParam, ApiRoute } from '../openapi/openapi.decorators.js';
import { PasskeysService } from './passkeys.service.js';
import { PasskeySignInService } from './passkeySignIn.service.js';

@Controller()
@Dependencies(PasskeysService, PasskeySignInService)
export class PasskeysController {
  constructor(passkeysService, signInService) {
    this.passkeysService = passkeysService;
    this.signInService = signInService;
  }

  @Post('auth/passkey/registration/options')
  @ApiRoute('Start adding a passkey', { schema: registrationOptionsSchema })
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser())
  createRegistrationOptions(user) {
    return this.passkeysService.createOptions(user);
  }

  @Post('auth/passkey/registration/verify')
  @ApiRoute('Add a passkey', { status: HttpStatus.CREATED, schema: passkeySchema })
  @Bind(CurrentUser(), Body({ schema: registrationSchema }))
  addPasskey(user, registration) {
    return this.passkeysService.addPasskey(user, registration);
  }

  @Public()
  @Post('auth/passkey/authentication/options')
  @ApiRoute('Start a sign-in with a passkey', { schema: authenticationOptionsSchema })
  @HttpCode(HttpStatus.OK)
  createAuthenticationOptions() {
    return this.signInService.createOptions();
  }

  @Public()
  @Post('auth/passkey/authentication/verify')
  @ApiRoute('Sign in with a passkey', { schema: sessionResponseSchema })
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: authenticationSchema }))
  signIn(authentication) {
    return this.signInService.signIn(authentication);
  }

  @Get('passkeys')
  @ApiRoute("List the caller's passkeys", { schema: passkeyListSchema })
  @Bind(CurrentUser())
  async listPasskeys(user) {
    return { passkeys: await this.passkeysService.listPasskeys(user) };
  }

  @Delete('passkeys/:id')
  @ApiRoute("Remove a passkey and end the caller's other sessions", {
    status: HttpStatus.NO_CONTENT,
  })
  @ApiIdParam()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(CurrentUser(), IdParam())
  async removePasskey(user, id) {
    await this.passkeysService.removePasskey(user, id);
  }
}
