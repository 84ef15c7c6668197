const APPLY_ALL = `
  CREATE TABLE "user_preferences" (
    "teamId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "language" text,
    CONSTRAINT "PK_440a78c31ad6d798b770af7d92f" PRIMARY KEY ("teamId", "userId"),
    CONSTRAINT "FK_440a78c31ad6d798b770af7d92f"
      FOREIGN KEY ("teamId", "userId") REFERENCES "users"("teamId", "id")
  )`;

const REVERT_ALL = 'DROP TABLE "user_preferences"';

export class AddUserPreferences1799381905419 {
  name = 'AddUserPreferences1799381905419';

  async up(queryRunner) {
    await queryRunner.query(APPLY_ALL);
  }

  async down(queryRunner) {
    await queryRunner.query(REVERT_ALL);
  }
}
