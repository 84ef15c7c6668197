const CREATE_TABLES = `
  CREATE TABLE "teams" (
    "id" uuid NOT NULL,
    "name" text NOT NULL,
    "language" text NOT NULL,
    "timeZone" text NOT NULL,
    "createdAt" timestamptz(3) NOT NULL,
    "logoId" uuid,
    "logoSha256" text,
    "latestCursorTimestamp" timestamptz(3) NOT NULL,
    "latestCheckpointId" uuid NOT NULL,
    CONSTRAINT "PK_7e5523774a38b08a6236d322403" PRIMARY KEY ("id")
  );

  CREATE TYPE "user_role" AS ENUM('inspector', 'supervisor');
  CREATE TABLE "users" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "email" text NOT NULL,
    "displayName" text NOT NULL,
    "role" "user_role" NOT NULL,
    "active" boolean NOT NULL,
    CONSTRAINT "users_email_unique" UNIQUE ("email"),
    CONSTRAINT "PK_762cb2dcea6e818d9316de9367b" PRIMARY KEY ("teamId", "id")
  );

  CREATE TYPE "inspection_type" AS ENUM('physical', 'walkthrough');
  CREATE TABLE "templates" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "name" text NOT NULL,
    "type" "inspection_type" NOT NULL,
    "version" integer NOT NULL,
    "active" boolean NOT NULL,
    CONSTRAINT "PK_b9306ac6e18c5b01d88da996e0e" PRIMARY KEY ("teamId", "id")
  );

  CREATE TABLE "sites" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "name" text NOT NULL,
    "archived" boolean NOT NULL,
    CONSTRAINT "PK_43352e1dba4943b8527195f1045" PRIMARY KEY ("teamId", "id")
  );

  CREATE TABLE "zones" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "name" text NOT NULL,
    "archived" boolean NOT NULL,
    "siteId" uuid NOT NULL,
    CONSTRAINT "PK_01699940c4fcbd00ac420db323b" PRIMARY KEY ("teamId", "id")
  );

  CREATE TYPE "schedule_interval" AS ENUM('daily', 'weekdays', 'weekly', 'monthly', 'quarterly', 'yearly');
  CREATE TABLE "schedules" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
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
    CONSTRAINT "PK_48095bc7450649090c0bb3163f6" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_7b05874134c89adadced8a5ec1" ON "schedules" ("zoneId");

  CREATE TYPE "inspection_status" AS ENUM('draft', 'completed');
  CREATE TABLE "inspections" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "type" "inspection_type" NOT NULL,
    "siteId" uuid NOT NULL,
    "zoneId" uuid NOT NULL,
    "templateId" uuid NOT NULL,
    "templateName" text NOT NULL,
    "templateVersion" integer NOT NULL,
    "inspectorId" uuid NOT NULL,
    "status" "inspection_status" NOT NULL,
    "startedAt" text NOT NULL,
    "equipmentId" text NOT NULL,
    "remarks" text NOT NULL,
    "itemCount" integer NOT NULL,
    "receivedAt" timestamptz(3) NOT NULL,
    "completedAt" text,
    "correctedCompletedAt" text,
    "signerName" text,
    "contentHash" text,
    "signedContent" text,
    "compliantCount" integer,
    "noncompliantCount" integer,
    "notApplicableCount" integer,
    "noncompliantItemIds" uuid array,
    CONSTRAINT "inspections_completion_check" CHECK (num_nonnulls("completedAt", "signerName", "contentHash", "signedContent") = CASE status WHEN 'completed' THEN 4 ELSE 0 END),
    CONSTRAINT "inspections_deletion_check" CHECK (status = 'draft' OR "deletedAt" IS NULL),
    CONSTRAINT "PK_1d71fc50e1104e368a23bd5ce8b" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_9c23ed50343549c93e6978c4cb" ON "inspections" ("siteId");
  CREATE INDEX "IDX_73b77542a42c714167d833f2b9" ON "inspections" ("zoneId");
  CREATE INDEX "IDX_2d65d4f311a488232449359b28" ON "inspections" ("contentHash");

  CREATE TABLE "voids" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "voidedBy" uuid NOT NULL,
    "voidedAt" text NOT NULL,
    "reason" text NOT NULL,
    CONSTRAINT "PK_671ca18d85d0fb8d87c38bea341" PRIMARY KEY ("teamId", "id")
  );

  CREATE TABLE "synced_records" (
    "id" uuid NOT NULL,
    "teamId" uuid NOT NULL,
    "entityType" text NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "inspectionId" uuid,
    "inspectorId" uuid,
    "recordJson" text NOT NULL,
    CONSTRAINT "synced_records_inspector_check" CHECK (("inspectionId" IS NULL) = ("inspectorId" IS NULL)),
    CONSTRAINT "PK_94e8ffb5cd93976f1992f9ef1ce" PRIMARY KEY ("id", "teamId", "entityType")
  );
  CREATE UNIQUE INDEX "IDX_bc136ff65970c486c95099d4fe" ON "synced_records" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_f1676ecaf82a5f72b8cfc69699" ON "synced_records" ("inspectionId")
    WHERE "entityType" = 'answers';

  CREATE TABLE "signed_records" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    CONSTRAINT "PK_0c0ac395e6209e6af8ddb265a34" PRIMARY KEY ("teamId", "id")
  );

  CREATE TYPE "finding_severity" AS ENUM('low', 'medium', 'high', 'critical');
  CREATE TYPE "finding_status" AS ENUM('open', 'in_progress', 'done', 'closed');
  CREATE TABLE "findings" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "inspectionId" uuid NOT NULL,
    "answerId" uuid,
    "itemId" uuid,
    "siteId" uuid NOT NULL,
    "zoneId" uuid NOT NULL,
    "reporterId" uuid NOT NULL,
    "description" text NOT NULL,
    "severity" "finding_severity" NOT NULL,
    "immediateAction" text NOT NULL,
    "status" "finding_status" NOT NULL,
    "reopenCount" integer NOT NULL,
    "createdAt" text NOT NULL,
    "correctedCreatedAt" text,
    "lastSeenOpenAt" text,
    CONSTRAINT "PK_75b0ed66d4b2a6dffe9d22706c1" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_e252d181e40917117d1120a603" ON "findings" ("siteId");
  CREATE INDEX "IDX_6a7f86116eb81e6598487e7e48" ON "findings" ("zoneId", "itemId");

  CREATE TABLE "action_plans" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "findingId" uuid NOT NULL,
    "rootCause" text,
    "correctiveAction" text,
    "responsible" text,
    "responsibleUserId" uuid,
    "dueDate" date,
    "closureNotes" text,
    "closedBy" uuid,
    "closedAt" text,
    "correctedClosedAt" text,
    CONSTRAINT "action_plans_id_check" CHECK (id = "findingId"),
    CONSTRAINT "PK_ddb82f77bc2bcac62565118875b" PRIMARY KEY ("teamId", "id")
  );

  CREATE TYPE "photo_owner_type" AS ENUM('answer', 'finding', 'closure');
  CREATE TYPE "capture_source" AS ENUM('camera', 'gallery');
  CREATE TABLE "photos" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "ownerType" "photo_owner_type" NOT NULL,
    "ownerId" uuid NOT NULL,
    "inspectionId" uuid,
    "originalPhotoId" uuid,
    "takenAt" text,
    "captureSource" "capture_source",
    "sha256" text,
    "width" integer,
    "height" integer,
    "remotePath" text,
    "isSigned" boolean NOT NULL DEFAULT false,
    CONSTRAINT "photos_owner_check" CHECK (("ownerType" = 'answer') = ("inspectionId" IS NOT NULL)),
    CONSTRAINT "photos_file_check" CHECK ("remotePath" IS NULL OR num_nulls(sha256, width, height) = 0),
    CONSTRAINT "PK_ce1f74a1dcd2ddd73c5e0e3e8f4" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_f02f0d81811e1dd7f626522f0f" ON "photos" ("originalPhotoId")
    WHERE "originalPhotoId" IS NOT NULL;
  CREATE INDEX "IDX_6a7cdbe0628bb04d52f0737eef" ON "photos" ("inspectionId")
    WHERE "inspectionId" IS NOT NULL;
  CREATE INDEX "IDX_71774beff30e5543c5ae3b6c5b" ON "photos" ("ownerId")
    WHERE "inspectionId" IS NULL;

  CREATE TYPE "inspection_file_type" AS ENUM('signature', 'report');
  CREATE TABLE "inspection_files" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "inspectionId" uuid NOT NULL,
    "fileType" "inspection_file_type" NOT NULL,
    "sha256" text NOT NULL,
    "receivedAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_d115f0be1fe42b0e859a0445b17" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_29a761a7a92ace29cf75bb9721" ON "inspection_files" ("inspectionId");

  CREATE TABLE "audit_events" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "entityType" text NOT NULL,
    "entityId" uuid NOT NULL,
    "parentId" uuid,
    "action" text NOT NULL,
    "fieldChanges" json NOT NULL,
    "at" text NOT NULL,
    "userId" uuid NOT NULL,
    "receivedAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_e02660f94fe3882f2cc561cab90" PRIMARY KEY ("teamId", "id")
  );
  CREATE INDEX "IDX_3db222afb071daf9949527a194" ON "audit_events" ("entityId");
  CREATE INDEX "IDX_1045eff188ee6064b2dbcbfc62" ON "audit_events" ("parentId");

  CREATE TABLE "checkpoints" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "createdAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_37171f578550bf682e6fc6e7706" PRIMARY KEY ("teamId", "id")
  );

  CREATE TABLE "sign_in_codes" (
    "id" BIGSERIAL NOT NULL,
    "email" text NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    "nonce" bytea NOT NULL,
    "remainingAttemptCount" integer NOT NULL,
    CONSTRAINT "PK_24f300b58e6f0c283b16257d15f" PRIMARY KEY ("id")
  );
  CREATE INDEX "IDX_e937476297b5db9c53daed7d6a" ON "sign_in_codes" ("email");

  CREATE TABLE "sign_in_failures" (
    "id" BIGSERIAL NOT NULL,
    "email" text NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_fa4e2048c06590424ef01bfd171" PRIMARY KEY ("id")
  );
  CREATE INDEX "IDX_3debe53504498e0659ea211803" ON "sign_in_failures" ("email");

  CREATE TABLE "sessions" (
    "id" uuid NOT NULL,
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "createdAt" timestamptz(3) NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
  );

  CREATE TABLE "refresh_tokens" (
    "tokenHash" text NOT NULL,
    "sessionId" uuid NOT NULL,
    "generation" integer NOT NULL,
    CONSTRAINT "PK_c25bc63d248ca90e8dcc1d92d06" PRIMARY KEY ("tokenHash")
  );
  CREATE INDEX "IDX_b25a58a00578bd1b7a01623d2d" ON "refresh_tokens" ("sessionId");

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
    CONSTRAINT "passkeys_credential_id_unique" UNIQUE ("credentialId"),
    CONSTRAINT "PK_db928e6fd79e7098911268a74c3" PRIMARY KEY ("id")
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
    CONSTRAINT "PK_65b5b2624f03d21ab14aeb9a04d" PRIMARY KEY ("teamId", "userId")
  );

  CREATE TABLE "user_preferences" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "language" text,
    "criticalFindingEmail" boolean NOT NULL DEFAULT true,
    "assignmentEmail" boolean NOT NULL DEFAULT true,
    "digestEmail" boolean NOT NULL DEFAULT true,
    CONSTRAINT "PK_440a78c31ad6d798b770af7d92f" PRIMARY KEY ("teamId", "userId")
  );

  CREATE TABLE "sent_alerts" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "type" text NOT NULL,
    "findingId" uuid NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_5eac6cfaf036e716ce2d9c76d59" PRIMARY KEY ("teamId", "userId", "type", "findingId")
  );

  CREATE TABLE "digests" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "date" date NOT NULL,
    "isProcessed" boolean NOT NULL DEFAULT false,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_27b518bf0daee0be2750041ec18" PRIMARY KEY ("teamId", "userId", "date")
  );

  CREATE TABLE "purge_candidates" (
    "teamId" uuid NOT NULL,
    "fileName" text NOT NULL,
    "state" text NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_e6958f07c01a3f1c1e2d2c86534" PRIMARY KEY ("teamId", "fileName")
  );`;

const ADD_FOREIGN_KEYS = `
  ALTER TABLE "users" ADD CONSTRAINT "FK_d1803064187c8f38e57a9c4984c"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "templates" ADD CONSTRAINT "FK_8bef19a514dec0f33486f8815fc"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "sites" ADD CONSTRAINT "FK_0466b6cc323d5fe9e374fed4b69"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "zones" ADD CONSTRAINT "FK_47f920ea7a63baee8eca3607a3d"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "schedules" ADD CONSTRAINT "FK_f2abfece6ea790211a58adbaf37"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "schedules" ADD CONSTRAINT "FK_2162dd8f7e19ff3d30b0c92847e"
    FOREIGN KEY ("teamId", "zoneId") REFERENCES "zones"("teamId", "id");
  ALTER TABLE "schedules" ADD CONSTRAINT "FK_9b590bf700b53f65a52f354bc40"
    FOREIGN KEY ("teamId", "inspectorId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_866e8cb777f6a4d8d142d594eb6"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_bd9b5e0716ec716351205015d06"
    FOREIGN KEY ("teamId", "zoneId") REFERENCES "zones"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_88523e0cab29258d6508fbb8834"
    FOREIGN KEY ("teamId", "inspectorId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "voids" ADD CONSTRAINT "FK_671ca18d85d0fb8d87c38bea341"
    FOREIGN KEY ("teamId", "id") REFERENCES "inspections"("teamId", "id");
  ALTER TABLE "voids" ADD CONSTRAINT "FK_ade3f36c49f1de8ac7b9543707c"
    FOREIGN KEY ("teamId", "voidedBy") REFERENCES "users"("teamId", "id");
  ALTER TABLE "signed_records" ADD CONSTRAINT "FK_bf8d7ce5121ffe95980a039f191"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "findings" ADD CONSTRAINT "FK_f6b7bde99e969268e7ddc800456"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "findings" ADD CONSTRAINT "FK_0daa20157c6b35b5349041c4900"
    FOREIGN KEY ("teamId", "zoneId") REFERENCES "zones"("teamId", "id");
  ALTER TABLE "action_plans" ADD CONSTRAINT "FK_085a5412aa6e41907825adbd62a"
    FOREIGN KEY ("teamId", "findingId") REFERENCES "findings"("teamId", "id");
  ALTER TABLE "photos" ADD CONSTRAINT "FK_bcb49589b23fc6c92bf2ff9fe72"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "photos" ADD CONSTRAINT "FK_73f4719fafb4cd765f6e54edf34"
    FOREIGN KEY ("teamId", "inspectionId") REFERENCES "inspections"("teamId", "id");
  ALTER TABLE "inspection_files" ADD CONSTRAINT "FK_7589d435b4af102ec0c955684f8"
    FOREIGN KEY ("teamId", "inspectionId") REFERENCES "inspections"("teamId", "id");
  ALTER TABLE "checkpoints" ADD CONSTRAINT "FK_32d0fe819dd16268ea6e9cf7e1d"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "sessions" ADD CONSTRAINT "FK_ee216bb68be22a89a2a2777965c"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "refresh_tokens" ADD CONSTRAINT "FK_b25a58a00578bd1b7a01623d2dd"
    FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE;
  ALTER TABLE "passkeys" ADD CONSTRAINT "FK_d48d6129718f9ee580434e76153"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "last_syncs" ADD CONSTRAINT "FK_65b5b2624f03d21ab14aeb9a04d"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "user_preferences" ADD CONSTRAINT "FK_440a78c31ad6d798b770af7d92f"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "sent_alerts" ADD CONSTRAINT "FK_bd67aa1df8744650ca2f13c583b"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "digests" ADD CONSTRAINT "FK_db5f3ec0850a85a524d63fe6de2"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "purge_candidates" ADD CONSTRAINT "FK_cf762ecbbb6254dd6c0a4b0d12f"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");`;

const DROP_ALL = `
  DROP TABLE "teams", "users", "templates", "sites", "zones", "schedules", "inspections", "voids",
    "synced_records", "signed_records", "findings", "action_plans", "photos", "inspection_files",
    "audit_events", "checkpoints", "sign_in_codes", "sign_in_failures", "sessions",
    "refresh_tokens", "passkeys", "passkey_challenges", "last_syncs", "user_preferences",
    "sent_alerts", "digests", "purge_candidates";
  DROP TYPE "user_role", "inspection_type", "schedule_interval", "inspection_status",
    "finding_severity", "finding_status", "photo_owner_type", "capture_source",
    "inspection_file_type";`;

export class CreateSchema1799370000000 {
  name = 'CreateSchema1799370000000';

  async up(queryRunner) {
    await queryRunner.query(CREATE_TABLES);
    await queryRunner.query(ADD_FOREIGN_KEYS);
  }

  async down(queryRunner) {
    await queryRunner.query(DROP_ALL);
  }
}
