import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMemoryDependencies } from '../../../dev/fakes/createMemoryDependencies';
import { initializeDatabase } from '../../../src/storage/initializeDatabase';
import { MIGRATIONS } from '../../../src/storage/migrations';
import { readAppContents } from '../../fixtures/database/appContents';
import { createTestApp, type TestApp } from '../../support/testApp';

const readFixture = (fileName: string) => readFileSync(join(__dirname, '../../fixtures/database', fileName), 'utf8');
const readSchema = (app: TestApp) => app.executeSql('SELECT name, sql FROM sqlite_schema ORDER BY name');
const openConnection = async () => (await createMemoryDependencies()).openDatabase();

test.each(MIGRATIONS.map((_, index) => index + 1))('the fixture of schema version %d opens whole', async (version) => {
  const dependencies = await createMemoryDependencies();
  dependencies.sqlDatabase.exec(readFixture(`version-${version}.sql`));
  const app = await createTestApp(dependencies);
  expect(await readAppContents(app)).toMatchObject(JSON.parse(readFixture(`version-${version}.json`)));
  // Fails if a released migration was edited: an upgraded tablet would then differ from a new one.
  expect(await readSchema(app)).toEqual(await readSchema(await createTestApp()));
  expect(await app.services.session.saveSession()).toHaveLength(2);
});

test('a failing migration rolls back every pending migration and the version', async () => {
  const connection = await openConnection();
  const firstMigration = ['CREATE TABLE items (name TEXT)', `INSERT INTO items VALUES ('kept')`];
  const secondMigration = ['ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 2'];
  await initializeDatabase(connection, [firstMigration]);

  const failingMigrations = [firstMigration, secondMigration, ['DELETE FROM items', 'DROP TABLE missing']];
  await expect(initializeDatabase(connection, failingMigrations)).rejects.toThrow('no such table');
  expect(await connection.executeSql('SELECT * FROM items, pragma_user_version')).toEqual([
    { name: 'kept', user_version: 1 },
  ]);

  await initializeDatabase(connection, [firstMigration, secondMigration]);
  expect(await connection.executeSql('SELECT * FROM items, pragma_user_version')).toEqual([
    { name: 'kept', size: 2, user_version: 2 },
  ]);
});

test('the connection enforces foreign keys and syncs every commit', async () => {
  const connection = await openConnection();
  await connection.executeSql('PRAGMA synchronous = OFF');
  await initializeDatabase(connection);
  expect(
    await connection.executeSql(
      'SELECT * FROM pragma_foreign_keys, pragma_journal_mode, pragma_synchronous, pragma_fullfsync',
    ),
  ).toEqual([{ foreign_keys: 1, journal_mode: 'wal', synchronous: 2, fullfsync: 1 }]);
});
