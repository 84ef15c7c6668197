const APPLY_ALL = `
  CREATE TABLE "passkeys" (
    "id" uuid NOT NULL,
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "name" text NOT NULL,
    "credentialId" text NOT NULL,
    "publicKey" bytea NOT NULL,
    "signatureCount" bigint NOT NULL,
    "createdAt" timestamptz(3) NOT NULL,
    "lastUsedAt" timestamptz(3),
    CONSTRAINT "PK_db928e6fd79e7098911268a74c3" PRIMARY KEY ("id"),
    CONSTRAINT "passkeys_credential_id_unique" UNIQUE ("credentialId"),
    CONSTRAINT "FK_d48d6129718f9ee580434e76153"
      FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id")
  );
  CREATE INDEX "IDX_d48d6129718f9ee580434e7615" ON "passkeys" ("teamId", "userId");
  CREATE TABLE "passkey_challenges" (
    "challenge" text NOT NULL,
    "sessionId" uuid,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_f16897735bf450c1a673d0a96b8" PRIMARY KEY ("challenge")
  );
  CREATE TABLE "last_syncs" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "lastSyncAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_65b5b2624f03d21ab14aeb9a04d" PRIMARY KEY ("teamId", "userId"),
    CONSTRAINT "FK_65b5b2624f03d21ab14aeb9a04d"
      FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id")
  );`;

const REVERT_ALL = 'DROP TABLE "last_syncs", "passkey_challenges", "passkeys"';

export class AddPasskeysAndLastSyncs1799375255352 {
  name = 'AddPasskeysAndLastSyncs1799375255352';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
