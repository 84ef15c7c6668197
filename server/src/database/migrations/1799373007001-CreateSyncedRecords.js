const CREATE_TYPES = `
  CREATE TYPE "inspection_status" AS ENUM('draft', 'completed');
  CREATE TYPE "answer_value" AS ENUM('compliant', 'noncompliant', 'na');
  CREATE TYPE "finding_severity" AS ENUM('low', 'medium', 'high', 'critical');
  CREATE TYPE "finding_status" AS ENUM('open', 'in_progress', 'done', 'closed');
  CREATE TYPE "photo_owner_type" AS ENUM('answer', 'finding', 'closure');
  CREATE TYPE "capture_source" AS ENUM('camera', 'gallery');
  CREATE TYPE "inspection_file_type" AS ENUM('signature', 'report');`;

const CREATE_TABLES = `
  CREATE TABLE "sites" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "name" text NOT NULL,
    "archived" boolean NOT NULL,
    CONSTRAINT "PK_43352e1dba4943b8527195f1045" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "zones" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "name" text NOT NULL,
    "archived" boolean NOT NULL,
    "siteId" uuid NOT NULL,
    CONSTRAINT "PK_01699940c4fcbd00ac420db323b" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "inspections" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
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
    "items" json,
    "completedAt" text,
    "signerName" text,
    "contentHash" text,
    "signedContent" text,
    "compliantCount" integer,
    "noncompliantCount" integer,
    "notApplicableCount" integer,
    "noncompliantItemIds" uuid array,
    CONSTRAINT "inspections_completion_check" CHECK (
      num_nonnulls(
        "completedAt",
        "signerName",
        "contentHash",
        "signedContent"
      ) = CASE
        status
        WHEN 'completed' THEN 4
        ELSE 0
      END
    ),
    CONSTRAINT "inspections_deletion_check" CHECK (
      status = 'draft'
      OR "deletedAt" IS NULL
    ),
    CONSTRAINT "PK_1d71fc50e1104e368a23bd5ce8b" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "answers" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "inspectionId" uuid NOT NULL,
    "itemId" uuid NOT NULL,
    "itemTextSnapshot" text NOT NULL,
    "value" "answer_value",
    "comment" text NOT NULL,
    "answeredAt" text,
    CONSTRAINT "answers_time_check" CHECK ((value IS NULL) = ("answeredAt" IS NULL)),
    CONSTRAINT "PK_4028d66e16bed66bac50bc56edf" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "signed_records" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    CONSTRAINT "PK_0c0ac395e6209e6af8ddb265a34" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "findings" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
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
    CONSTRAINT "PK_75b0ed66d4b2a6dffe9d22706c1" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "action_plans" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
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
    CONSTRAINT "action_plans_id_check" CHECK (id = "findingId"),
    CONSTRAINT "PK_ddb82f77bc2bcac62565118875b" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "photos" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "deletedAt" timestamptz(3),
    "ownerType" "photo_owner_type" NOT NULL,
    "ownerId" uuid NOT NULL,
    "inspectionId" uuid,
    "takenAt" text,
    "captureSource" "capture_source",
    "sha256" text,
    "width" integer,
    "height" integer,
    "remotePath" text,
    CONSTRAINT "photos_owner_check" CHECK (
      ("ownerType" = 'answer') = ("inspectionId" IS NOT NULL)
    ),
    CONSTRAINT "photos_file_check" CHECK (
      "remotePath" IS NULL
      OR num_nulls(sha256, width, height) = 0
    ),
    CONSTRAINT "PK_ce1f74a1dcd2ddd73c5e0e3e8f4" PRIMARY KEY ("teamId", "id")
  );
  CREATE TABLE "inspection_files" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "inspectionId" uuid NOT NULL,
    "fileType" "inspection_file_type" NOT NULL,
    "sha256" text NOT NULL,
    "receivedAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_d115f0be1fe42b0e859a0445b17" PRIMARY KEY ("teamId", "id")
  );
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
  CREATE TABLE "checkpoints" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    CONSTRAINT "PK_37171f578550bf682e6fc6e7706" PRIMARY KEY ("teamId", "id")
  );`;

const ADD_COLUMNS = `
  ALTER TABLE "teams" ADD "latestCheckpointId" uuid NOT NULL DEFAULT gen_random_uuid();
  ALTER TABLE "teams" ALTER "latestCheckpointId" DROP DEFAULT;
  INSERT INTO "checkpoints" ("teamId", "id") SELECT "id", "latestCheckpointId" FROM "teams";
  ALTER TABLE "users" ADD "recordByteCount" integer;
  UPDATE "users" SET "recordByteCount" = octet_length(to_json("users")::text);
  ALTER TABLE "users" ALTER "recordByteCount" SET NOT NULL;
  ALTER TABLE "templates" ADD "recordByteCount" integer;
  UPDATE "templates" SET "recordByteCount" = octet_length(to_json("templates")::text);
  ALTER TABLE "templates" ALTER "recordByteCount" SET NOT NULL;`;

const REPLACE_INDEXES = `
  DROP INDEX "IDX_88285a811aac7f8aa789e497be";
  DROP INDEX "IDX_436d48ece2b02924ed8065b9f4";
  CREATE UNIQUE INDEX "IDX_072e3bb1af412b293279b599d1" ON "sites" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE UNIQUE INDEX "IDX_5b048f33ac258627785b32e960" ON "zones" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE UNIQUE INDEX "IDX_84985e9ec53d819c642cb4cd70" ON "inspections" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_9c23ed50343549c93e6978c4cb" ON "inspections" ("siteId");
  CREATE INDEX "IDX_73b77542a42c714167d833f2b9" ON "inspections" ("zoneId");
  CREATE UNIQUE INDEX "IDX_b065daadcc5530e00a73c6d1e2" ON "answers" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_014bdaee2863e34ac891fc0d8d" ON "answers" ("inspectionId");
  CREATE UNIQUE INDEX "IDX_cc0220d1ad16060cc877bf60f3" ON "findings" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_e252d181e40917117d1120a603" ON "findings" ("siteId");
  CREATE INDEX "IDX_aaef5b8691b649d4e2de214d92" ON "findings" ("zoneId");
  CREATE UNIQUE INDEX "IDX_8beb6ea6f27dcd15abe082243d" ON "action_plans" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE UNIQUE INDEX "IDX_34c97da1c169d1842a68497c27" ON "photos" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_3db222afb071daf9949527a194" ON "audit_events" ("entityId");
  CREATE INDEX "IDX_1045eff188ee6064b2dbcbfc62" ON "audit_events" ("parentId");
  CREATE UNIQUE INDEX "IDX_a1046b186aa735292f7cce35bb" ON "users" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE UNIQUE INDEX "IDX_d203c914f631a24c7877256a1d" ON "templates" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;`;

const ADD_FOREIGN_KEYS = `
  ALTER TABLE "sites" ADD CONSTRAINT "FK_0466b6cc323d5fe9e374fed4b69"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");
  ALTER TABLE "zones" ADD CONSTRAINT "FK_47f920ea7a63baee8eca3607a3d"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_866e8cb777f6a4d8d142d594eb6"
    FOREIGN KEY ("teamId", "siteId") REFERENCES "sites"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_bd9b5e0716ec716351205015d06"
    FOREIGN KEY ("teamId", "zoneId") REFERENCES "zones"("teamId", "id");
  ALTER TABLE "inspections" ADD CONSTRAINT "FK_88523e0cab29258d6508fbb8834"
    FOREIGN KEY ("teamId", "inspectorId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "answers" ADD CONSTRAINT "FK_26ef83441b90c981b7d3f0ccc5a"
    FOREIGN KEY ("teamId", "inspectionId") REFERENCES "inspections"("teamId", "id");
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
  ALTER TABLE "audit_events" ADD CONSTRAINT "FK_ddfdb9104b48c3baa2fa637d987"
    FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id");
  ALTER TABLE "checkpoints" ADD CONSTRAINT "FK_32d0fe819dd16268ea6e9cf7e1d"
    FOREIGN KEY ("teamId") REFERENCES "teams"("id");`;

const REVERT_ALL = `
  DROP TABLE "sites", "zones", "inspections", "answers", "signed_records", "findings",
    "action_plans", "photos", "inspection_files", "audit_events", "checkpoints";
  DROP TYPE "inspection_status", "answer_value", "finding_severity", "finding_status",
    "photo_owner_type", "capture_source", "inspection_file_type";
  ALTER TABLE "teams" DROP "latestCheckpointId";
  ALTER TABLE "users" DROP "recordByteCount";
  ALTER TABLE "templates" DROP "recordByteCount";
  DROP INDEX "IDX_a1046b186aa735292f7cce35bb", "IDX_d203c914f631a24c7877256a1d";
  CREATE UNIQUE INDEX "IDX_88285a811aac7f8aa789e497be" ON "users" ("teamId", "cursorTimestamp");
  CREATE UNIQUE INDEX "IDX_436d48ece2b02924ed8065b9f4" ON "templates" ("teamId", "cursorTimestamp");`;

export class CreateSyncedRecords1799373007001 {
  name = 'CreateSyncedRecords1799373007001';

  async up(queryRunner) {
    await queryRunner.query(CREATE_TYPES);
    await queryRunner.query(CREATE_TABLES);
    await queryRunner.query(ADD_COLUMNS);
    await queryRunner.query(REPLACE_INDEXES);
    await queryRunner.query(ADD_FOREIGN_KEYS);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
