import { openDatabaseAsync } from "expo-sqlite";
import { createDatabase } from "@/database/createDatabase";

export function createDatabaseService() {
  return createDatabase(async () => {
    const connection = await openDatabaseAsync("yanzhu.db");
    await connection.execAsync("PRAGMA journal_mode = WAL");
    return connection;
  });
}
