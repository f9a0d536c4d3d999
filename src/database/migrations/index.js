import { CREATE_PREFERENCES } from "./001-preferences.js";
import { CREATE_RECORDS } from "./002-records.js";
import { CREATE_SCORES } from "./003-scores.js";
import { CREATE_LESSONS } from "./004-lessons.js";

/** `PRAGMA user_version` counts the applied entries. Append only: never edit a released one. */
export const MIGRATIONS = [CREATE_PREFERENCES, CREATE_RECORDS, CREATE_SCORES, CREATE_LESSONS];
