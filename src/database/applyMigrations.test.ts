import { NodeSqlite } from '@dev/testing/NodeSqlite';

import { applyMigrations } from './applyMigrations';

const MIGRATIONS = ['create table first (id)', 'create table second (id)'];

async function listTableNames(connection) {
  return (await connection.executeStatement('select name from sqlite_master', [])).flat();
}

it('applies only the migrations that the database lacks', async () => {
  const connection = await new NodeSqlite().openConnection();
  await applyMigrations(connection, MIGRATIONS.slice(0, 1));

  await applyMigrations(connection, MIGRATIONS);

  expect(await listTableNames(connection)).toEqual(['first', 'second']);
});

it('rolls back a migration that fails partway', async () => {
  const connection = await new NodeSqlite().openConnection();

  await expect(applyMigrations(connection, ['create table first (id); invalid'])).rejects.toThrow();

  expect(await listTableNames(connection)).toEqual([]);
});

it('refuses a database from a newer version', async () => {
  const connection = await new NodeSqlite().openConnection();
  await applyMigrations(connection, MIGRATIONS);

  await expect(applyMigrations(connection, MIGRATIONS.slice(0, 1))).rejects.toThrow(
    'user_version 2 exceeds the supported version 1',
  );
});
