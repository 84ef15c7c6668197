export class AddTeamLogo1799381949716 {
  name = 'AddTeamLogo1799381949716';

  async up(queryRunner) {
    await queryRunner.query('ALTER TABLE "teams" ADD "logoId" uuid, ADD "logoSha256" text');
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE "teams" DROP COLUMN "logoSha256", DROP COLUMN "logoId"');
  }
}
