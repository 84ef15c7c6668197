const APPLY_ALL = `
  CREATE TABLE "sent_alerts" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "type" text NOT NULL,
    "findingId" uuid NOT NULL,
    "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
    CONSTRAINT "PK_5eac6cfaf036e716ce2d9c76d59"
      PRIMARY KEY ("teamId", "userId", "type", "findingId"),
    CONSTRAINT "FK_bd67aa1df8744650ca2f13c583b"
      FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id")
  );
  CREATE TABLE "digests" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "date" date NOT NULL,
    "isProcessed" boolean NOT NULL DEFAULT false,
    "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
    CONSTRAINT "PK_27b518bf0daee0be2750041ec18" PRIMARY KEY ("teamId", "userId", "date"),
    CONSTRAINT "FK_db5f3ec0850a85a524d63fe6de2"
      FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id")
  );
  ALTER TABLE "user_preferences"
    ADD "criticalFindingEmail" boolean NOT NULL DEFAULT true,
    ADD "assignmentEmail" boolean NOT NULL DEFAULT true,
    ADD "digestEmail" boolean NOT NULL DEFAULT true`;

const REVERT_ALL = `
  ALTER TABLE "user_preferences"
    DROP "criticalFindingEmail", DROP "assignmentEmail", DROP "digestEmail";
  DROP TABLE "digests", "sent_alerts"`;

export class AddNotifications1799383832332 {
  name = 'AddNotifications1799383832332';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
