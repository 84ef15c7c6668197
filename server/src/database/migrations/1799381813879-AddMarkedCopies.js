const APPLY_ALL = `
  ALTER TABLE "photos" ADD "originalPhotoId" uuid;
  CREATE INDEX "IDX_f02f0d81811e1dd7f626522f0f" ON "photos" ("originalPhotoId")
    WHERE "originalPhotoId" IS NOT NULL;`;

export class AddMarkedCopies1799381813879 {
  name = 'AddMarkedCopies1799381813879';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE "photos" DROP "originalPhotoId"');
  }
}
