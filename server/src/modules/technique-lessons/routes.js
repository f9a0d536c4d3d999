import { createCursorDecoder, createPage } from "../../http/paging.js";
import { listLessons } from "./repository.js";
import {
  LESSON_ID_SCHEMA,
  LESSON_ORDER_SCHEMA,
  LESSON_SCHEMA,
  LIST_LESSONS_SCHEMA,
} from "./schemas.js";

const decodeCursor = createCursorDecoder([LESSON_ORDER_SCHEMA, LESSON_ID_SCHEMA]);

export default async function registerLessonRoutes(app) {
  app.addSchema(LESSON_SCHEMA);

  app.get("/lessons", { schema: LIST_LESSONS_SCHEMA }, async (request) => {
    const { limit, cursor } = request.query;
    const after = cursor ? decodeCursor(cursor) : null;
    const lessons = await listLessons(app.pool, { limit: limit + 1, after });
    return createPage(lessons, limit, ({ order, id }) => [order, id]);
  });
}
