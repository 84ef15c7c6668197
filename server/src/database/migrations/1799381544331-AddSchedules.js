const APPLY_ALL = `
  CREATE TYPE "schedule_interval"
    AS ENUM ('daily', 'weekdays', 'weekly', 'monthly', 'quarterly', 'yearly');
  CREATE TABLE "schedules" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "siteId" uuid NOT NULL,
    "zoneId" uuid NOT NULL,
    "templateId" uuid NOT NULL,
    "inspectorId" uuid NOT NULL,
    "interval" "schedule_interval" NOT NULL,
    "firstDueDate" date NOT NULL,
    "pauses" json NOT NULL,
    "lastCompletedAt" text,
    CONSTRAINT "PK_48095bc7450649090c0bb3163f6" PRIMARY KEY ("teamId", "id"),
    CONSTRAINT "FK_f2abfece6ea790211a58adbaf37"
      FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id"),
    CONSTRAINT "FK_2162dd8f7e19ff3d30b0c92847e"
      FOREIGN KEY ("teamId", "zoneId") REFERENCES "zones"("teamId", "id"),
    CONSTRAINT "FK_9b590bf700b53f65a52f354bc40"
      FOREIGN KEY ("teamId", "inspectorId") REFERENCES "users"("teamId", "id")
  );
  CREATE UNIQUE INDEX "IDX_4a9b417a5fd2a079316716f7db" ON "schedules" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_7b05874134c89adadced8a5ec1" ON "schedules" ("zoneId");`;

const REVERT_ALL = 'DROP TABLE "schedules"; DROP TYPE "schedule_interval"';

export class AddSchedules1799381544331 {
  name = 'AddSchedules1799381544331';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
