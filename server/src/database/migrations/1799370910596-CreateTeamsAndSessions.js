export class CreateTeamsAndSessions1799370910596 {
  name = 'CreateTeamsAndSessions1799370910596';

  async up(queryRunner) {
    await queryRunner.query(`
            CREATE TABLE "teams" (
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "language" text NOT NULL,
                "timeZone" text NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "cursorTimestamp" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "latestCursorTimestamp" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7e5523774a38b08a6236d322403" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."user_role" AS ENUM('inspector', 'supervisor')
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "teamId" uuid NOT NULL,
                "id" uuid NOT NULL,
                "cursorTimestamp" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "email" text NOT NULL,
                "displayName" text NOT NULL,
                "role" "public"."user_role" NOT NULL,
                "active" boolean NOT NULL,
                CONSTRAINT "users_email_unique" UNIQUE ("email"),
                CONSTRAINT "PK_762cb2dcea6e818d9316de9367b" PRIMARY KEY ("teamId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_88285a811aac7f8aa789e497be" ON "users" ("teamId", "cursorTimestamp")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."inspection_type" AS ENUM('physical', 'walkthrough')
        `);
    await queryRunner.query(`
            CREATE TABLE "templates" (
                "teamId" uuid NOT NULL,
                "id" uuid NOT NULL,
                "cursorTimestamp" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "name" text NOT NULL,
                "type" "public"."inspection_type" NOT NULL,
                "version" integer NOT NULL,
                "active" boolean NOT NULL,
                "items" jsonb NOT NULL,
                "updatedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_b9306ac6e18c5b01d88da996e0e" PRIMARY KEY ("teamId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_436d48ece2b02924ed8065b9f4" ON "templates" ("teamId", "cursorTimestamp")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "id" BIGSERIAL NOT NULL,
                "email" text NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "codeHash" bytea NOT NULL,
                "remainingAttemptCount" integer NOT NULL,
                CONSTRAINT "PK_24f300b58e6f0c283b16257d15f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e937476297b5db9c53daed7d6a" ON "sign_in_codes" ("email")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_failures" (
                "id" BIGSERIAL NOT NULL,
                "email" text NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_fa4e2048c06590424ef01bfd171" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3debe53504498e0659ea211803" ON "sign_in_failures" ("email")
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL,
                "teamId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "refresh_tokens" (
                "tokenHash" text NOT NULL,
                "sessionId" uuid NOT NULL,
                "generation" integer NOT NULL,
                CONSTRAINT "PK_c25bc63d248ca90e8dcc1d92d06" PRIMARY KEY ("tokenHash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b25a58a00578bd1b7a01623d2d" ON "refresh_tokens" ("sessionId")
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_d1803064187c8f38e57a9c4984c" FOREIGN KEY ("teamId") REFERENCES "teams"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD CONSTRAINT "FK_8bef19a514dec0f33486f8815fc" FOREIGN KEY ("teamId") REFERENCES "teams"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_ee216bb68be22a89a2a2777965c" FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens"
            ADD CONSTRAINT "FK_b25a58a00578bd1b7a01623d2dd" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens" DROP CONSTRAINT "FK_b25a58a00578bd1b7a01623d2dd"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_ee216bb68be22a89a2a2777965c"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP CONSTRAINT "FK_8bef19a514dec0f33486f8815fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_d1803064187c8f38e57a9c4984c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b25a58a00578bd1b7a01623d2d"
        `);
    await queryRunner.query(`
            DROP TABLE "refresh_tokens"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3debe53504498e0659ea211803"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_failures"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e937476297b5db9c53daed7d6a"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_436d48ece2b02924ed8065b9f4"
        `);
    await queryRunner.query(`
            DROP TABLE "templates"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."inspection_type"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_88285a811aac7f8aa789e497be"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."user_role"
        `);
    await queryRunner.query(`
            DROP TABLE "teams"
        `);
  }
}
