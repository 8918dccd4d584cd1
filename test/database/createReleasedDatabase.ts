import { readFileSync } from 'node:fs';
import path from 'node:path';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import migrations from '../../src/database/migrations.generated.json';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';

const RELEASED_VERSION = 2;

/** Returns a connection to a database of the first release, with rows in every table. */
export async function createReleasedDatabase() {
  const driver = createNodeSqlDriver();
  await migrateDatabase(driver, migrations.slice(0, RELEASED_VERSION));
  const script = readFileSync(path.join(__dirname, 'releasedLibrary.sql'), 'utf8');
  for (const statement of script.match(/^INSERT .*/gm)!) await driver.executeStatement(statement);
  return driver;
}
