import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import { createDatabase } from "@/database/createDatabase";
import { createSqlJsConnection } from "./sqlJsConnection";

const DATABASE_KEY = "/yanzhu.db";
const WASM_ASSET = Asset.fromModule(require("sql.js/dist/sql-wasm-browser.wasm"));

/** SQLite compiled to WebAssembly, saved to the browser's Cache Storage after each commit. */
export function createDatabaseStandIn() {
  return createDatabase(async () => {
    const sqlJs = await initSqlJs({ locateFile: () => WASM_ASSET.uri });
    const cache = await caches.open("database");
    const savedFile = await (await cache.match(DATABASE_KEY))?.arrayBuffer();
    const sqlJsDatabase = new sqlJs.Database(savedFile && new Uint8Array(savedFile));
    return createSqlJsConnection(sqlJsDatabase, () =>
      cache.put(DATABASE_KEY, new Response(sqlJsDatabase.export())),
    );
  });
}
