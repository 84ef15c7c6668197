import { Module } from '@nestjs/common';
import { json } from 'express';

import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AppAssociationController } from './appAssociation.controller.js';
import { PasskeysController } from './passkeys.controller.js';
import { PasskeysService } from './passkeys.service.js';
import { PasskeySignInService } from './passkeySignIn.service.js';

// Enough for a registration with the longest credential id and an RSA key.
const MAX_BODY_BYTES = 12_288;

@Module({
  imports: [AuthModule, MailModule],
  controllers: [PasskeysController, AppAssociationController],
  providers: [PasskeysService, PasskeySignInService],
})
export class PasskeysModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_BODY_BYTES })).forRoutes(PasskeysController);
  }
}
