export class AddStillOpenLinks1799383357695 {
  name = 'AddStillOpenLinks1799383357695';

  async up(queryRunner) {
    await queryRunner.query('ALTER TABLE "answers" ADD "stillOpenFindingId" uuid');
    await queryRunner.query('ALTER TABLE "findings" ADD "lastSeenOpenAt" text');
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE "findings" DROP COLUMN "lastSeenOpenAt"');
    await queryRunner.query('ALTER TABLE "answers" DROP COLUMN "stillOpenFindingId"');
  }
}
