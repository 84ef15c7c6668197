export class AddSignedPhotos1799384704089 {
  name = 'AddSignedPhotos1799384704089';

  async up(queryRunner) {
    await queryRunner.query('ALTER TABLE "photos" ADD "isSigned" boolean NOT NULL DEFAULT false');
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE "photos" DROP COLUMN "isSigned"');
  }
}
