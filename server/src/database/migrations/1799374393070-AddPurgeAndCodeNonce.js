// An existing hash becomes the nonce of a code that nobody knows.
const APPLY_ALL = `
  ALTER TABLE "sign_in_codes" RENAME "codeHash" TO "nonce";
  ALTER TABLE "checkpoints" ADD "createdAt" timestamptz(3) NOT NULL DEFAULT now();
  ALTER TABLE "checkpoints" ALTER "createdAt" DROP DEFAULT;
  CREATE TABLE "purge_candidates" (
    "teamId" uuid NOT NULL,
    "fileName" text NOT NULL,
    "state" text NOT NULL,
    "expiresAt" timestamptz(3) NOT NULL,
    CONSTRAINT "PK_e6958f07c01a3f1c1e2d2c86534" PRIMARY KEY ("teamId", "fileName"),
    CONSTRAINT "FK_cf762ecbbb6254dd6c0a4b0d12f" FOREIGN KEY ("teamId") REFERENCES "teams"("id")
  );`;

const REVERT_ALL = `
  DROP TABLE "purge_candidates";
  ALTER TABLE "checkpoints" DROP "createdAt";
  DELETE FROM "sign_in_codes";
  ALTER TABLE "sign_in_codes" RENAME "nonce" TO "codeHash";`;

export class AddPurgeAndCodeNonce1799374393070 {
  name = 'AddPurgeAndCodeNonce1799374393070';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
