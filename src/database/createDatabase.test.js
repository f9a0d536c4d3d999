import { openMemoryConnection } from "@test/fakes/database";
import { createDatabase } from "./createDatabase";

const CREATE_NOTES = "CREATE TABLE notes (name TEXT)";
const ADD_PITCH = "ALTER TABLE notes ADD COLUMN pitch INTEGER DEFAULT 62";
let connection;

beforeEach(async () => {
  connection = await openMemoryConnection();
});

const openDatabase = (migrations) => createDatabase(async () => connection, migrations);

test("applies only the new migrations and keeps existing rows", async () => {
  await openDatabase([CREATE_NOTES]).execute("INSERT INTO notes VALUES ('D4')");

  const rows = await openDatabase([CREATE_NOTES, ADD_PITCH]).queryRows("SELECT * FROM notes");

  expect(rows).toEqual([{ name: "D4", pitch: 62 }]);
});

test("rolls back a migration that fails partway", async () => {
  const brokenDatabase = openDatabase([CREATE_NOTES, `${ADD_PITCH}; INVALID SQL`]);
  await expect(brokenDatabase.queryRows("SELECT 1")).rejects.toThrow();

  await expect(
    openDatabase([CREATE_NOTES, ADD_PITCH]).queryRows("SELECT pitch FROM notes"),
  ).resolves.toEqual([]);
});

test("keeps a concurrent write out of a transaction that rolls back", async () => {
  const database = openDatabase([CREATE_NOTES]);

  await Promise.allSettled([
    database.runInTransaction(async (transaction) => {
      await transaction.execute("INSERT INTO notes VALUES ('rolled back')");
      throw new Error("failure inside the transaction");
    }),
    database.execute("INSERT INTO notes VALUES ('committed')"),
  ]);

  expect(await database.queryRows("SELECT name FROM notes")).toEqual([{ name: "committed" }]);
});
