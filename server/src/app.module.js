import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';

import { AuditModule } from './audit/audit.module.js';
import { AuthModule } from './auth/auth.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { HealthModule } from './health/health.module.js';
import { InspectionsModule } from './inspections/inspections.module.js';
import { MediaModule } from './media/media.module.js';
import { PasskeysModule } from './passkeys/passkeys.module.js';
import { PreferencesModule } from './preferences/preferences.module.js';
import { PurgeModule } from './purge/purge.module.js';
import { RateLimitModule } from './rateLimit/rateLimit.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TeamModule } from './team/team.module.js';
import { TemplatesModule } from './templates/templates.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    // After AuthModule: global guards run in this order, and the limit needs the user.
    RateLimitModule,
    SyncModule,
    InspectionsModule,
    VerificationModule,
    MediaModule,
    AuditModule,
    TeamModule,
    TemplatesModule,
    ExportsModule,
    UsersModule,
    PreferencesModule,
    PasskeysModule,
    HealthModule,
    PurgeModule,
  ],
})
export class AppModule {
  /** Returns the root module, whose ConfigService holds the validated `config` and nothing else. */
  static forRoot(config) {
    const configModule = ConfigModule.forRoot({
      isGlobal: true,
      ignoreEnvFile: true,
      skipProcessEnv: true,
      load: [() => config],
    });
    return { module: AppModule, imports: [configModule] };
  }
}
