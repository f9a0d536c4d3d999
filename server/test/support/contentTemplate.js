import { prepareDatabase } from "../../dev/prepareDatabase.js";
import { getTemplateName } from "./testDatabase.js";

/** Returns the `createTestDatabase` options for a database with the shipped scores and lessons. */
export function getContentTemplate() {
  return {
    templateName: getTemplateName("yanzhu_content_template"),
    prepareTemplate: prepareDatabase,
  };
}
