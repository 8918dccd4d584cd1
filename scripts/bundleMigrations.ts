/** Collects drizzle-kit's SQL files into one JSON module, which Metro and Node both import. */
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
const statementsByVersion = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));

writeFileSync(
  'src/database/migrations.generated.json',
  `${JSON.stringify(statementsByVersion, null, 2)}\n`,
);
