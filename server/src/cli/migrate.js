import { migrateDatabase } from "../database/migrate.js";
import { exitWithError, runWithPool } from "./runCommand.js";

const migrationNames = await runWithPool(migrateDatabase).catch(exitWithError);
console.log(
  migrationNames.length > 0 ? `Applied ${migrationNames.join(", ")}` : "No pending migrations",
);
