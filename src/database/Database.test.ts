import { sql } from 'drizzle-orm';

import { NodeSqlite } from '@dev/testing/NodeSqlite';

import { createDatabase } from './Database';

async function createDatabaseWithTable() {
  const database = createDatabase(new NodeSqlite());
  await database.write((session) => session.run(sql`create table items (value)`));
  return database;
}

const listItems = (session) => session.all(sql`select value from items`);

async function insertThenFail(session) {
  await session.run(sql`insert into items values (1)`);
  throw new Error('task failed');
}

it('rolls back a write whose task rejects', async () => {
  const database = await createDatabaseWithTable();

  await expect(database.write(insertThenFail)).rejects.toThrow('task failed');

  expect(await database.read(listItems)).toEqual([]);
});

it('commits concurrent writes in call order', async () => {
  const database = await createDatabaseWithTable();

  await Promise.all(
    [1, 2, 3].map((value) =>
      database.write((session) => session.run(sql`insert into items values (${value})`)),
    ),
  );

  expect(await database.read(listItems)).toEqual([[1], [2], [3]]);
});

it('hides an uncommitted write from a concurrent read', async () => {
  const database = await createDatabaseWithTable();

  const [, read] = await Promise.allSettled([
    database.write(insertThenFail),
    database.read(listItems),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: [] });
});

it('enables foreign keys', async () => {
  const database = createDatabase(new NodeSqlite());

  expect(await database.read((session) => session.get(sql`pragma foreign_keys`))).toEqual([1]);
});
