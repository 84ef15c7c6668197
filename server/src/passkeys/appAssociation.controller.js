import { Controller, Dependencies, Get, NotFoundException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { z } from 'zod';

import { Public } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';

const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

const appleAssociationSchema = z.object({ webcredentials: z.object({ apps: z.string().array() }) });

const assetLinksSchema = z.array(
  z.object({
    relation: z.string().array(),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.string().array(),
    }),
  }),
);

/** The files with which iOS and Android check that the app may use this domain's passkeys. */
@Public()
@Controller('.well-known')
@Dependencies(ConfigService)
export class AppAssociationController {
  constructor(configService) {
    this.configService = configService;
  }

  @Get('apple-app-site-association')
  @ApiRoute('Name the iOS app', { schema: appleAssociationSchema })
  getAppleAssociation() {
    return { webcredentials: { apps: [this.#getSetting('IOS_APP_ID')] } };
  }

  @Get('assetlinks.json')
  @ApiRoute('Name the Android app', { schema: assetLinksSchema })
  getAssetLinks() {
    const target = {
      namespace: 'android_app',
      package_name: this.#getSetting('ANDROID_PACKAGE_NAME'),
      sha256_cert_fingerprints: this.#getSetting('ANDROID_CERTIFICATE_FINGERPRINTS'),
    };
    return [{ relation: ANDROID_RELATIONS, target }];
  }

  #getSetting(name) {
    const value = this.configService.get(name);
    if (!value) {
      throw new NotFoundException(`${name}: is not set`);
    }
    return value;
  }
}
