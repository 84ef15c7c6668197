export class AddRepeatIndex1799400100000 {
  name = 'AddRepeatIndex1799400100000';

  async up(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX "IDX_6a7f86116eb81e6598487e7e48" ON "findings" ("zoneId", "itemId")
    `);
    await queryRunner.query('DROP INDEX "public"."IDX_aaef5b8691b649d4e2de214d92"');
  }

  async down(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX "IDX_aaef5b8691b649d4e2de214d92" ON "findings" ("zoneId")
    `);
    await queryRunner.query('DROP INDEX "public"."IDX_6a7f86116eb81e6598487e7e48"');
  }
}
