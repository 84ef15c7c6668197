export class AddEvidenceIndexes1799385778411 {
  name = 'AddEvidenceIndexes1799385778411';

  async up(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX "IDX_6a7cdbe0628bb04d52f0737eef" ON "photos" ("inspectionId")
      WHERE "inspectionId" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_71774beff30e5543c5ae3b6c5b" ON "photos" ("ownerId")
      WHERE "inspectionId" IS NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_29a761a7a92ace29cf75bb9721" ON "inspection_files" ("inspectionId")
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP INDEX "public"."IDX_29a761a7a92ace29cf75bb9721"');
    await queryRunner.query('DROP INDEX "public"."IDX_71774beff30e5543c5ae3b6c5b"');
    await queryRunner.query('DROP INDEX "public"."IDX_6a7cdbe0628bb04d52f0737eef"');
  }
}
