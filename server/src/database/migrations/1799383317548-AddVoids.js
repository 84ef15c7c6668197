const APPLY_ALL = `
  CREATE TABLE "voids" (
    "teamId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "cursorTimestamp" timestamptz(3) NOT NULL,
    "recordByteCount" integer NOT NULL,
    "updatedAt" timestamptz(3) NOT NULL,
    "voidedBy" uuid NOT NULL,
    "voidedAt" text NOT NULL,
    "reason" text NOT NULL,
    CONSTRAINT "PK_671ca18d85d0fb8d87c38bea341" PRIMARY KEY ("teamId", "id"),
    CONSTRAINT "FK_671ca18d85d0fb8d87c38bea341"
      FOREIGN KEY ("teamId", "id") REFERENCES "inspections"("teamId", "id"),
    CONSTRAINT "FK_ade3f36c49f1de8ac7b9543707c"
      FOREIGN KEY ("teamId", "voidedBy") REFERENCES "users"("teamId", "id")
  );
  CREATE UNIQUE INDEX "IDX_e349d8e239b70491e05d1aaab8" ON "voids" ("teamId", "cursorTimestamp")
    WHERE "cursorTimestamp" IS NOT NULL;
  CREATE INDEX "IDX_2d65d4f311a488232449359b28" ON "inspections" ("contentHash");`;

const REVERT_ALL = 'DROP INDEX "IDX_2d65d4f311a488232449359b28"; DROP TABLE "voids"';

export class AddVoids1799383317548 {
  name = 'AddVoids1799383317548';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
