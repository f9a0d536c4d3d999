import { createCursorDecoder, createPage } from "../../http/paging.js";
import { createResponseCache } from "../../http/responseCache.js";
import { getLessonsVersion, listLessons } from "./repository.js";
import {
  LESSON_ID_SCHEMA,
  LESSON_ORDER_SCHEMA,
  LESSON_SCHEMA,
  LIST_LESSONS_SCHEMA,
} from "./schemas.js";

const MAX_CACHED_PAGE_COUNT = 20;

const decodeCursor = createCursorDecoder([LESSON_ORDER_SCHEMA, LESSON_ID_SCHEMA]);

export default async function registerLessonRoutes(app) {
  app.addSchema(LESSON_SCHEMA);

  const sendCachedJson = createResponseCache({ maxEntryCount: MAX_CACHED_PAGE_COUNT });

  app.get("/lessons", { schema: LIST_LESSONS_SCHEMA }, async (request, reply) => {
    const { limit, cursor } = request.query;
    const after = cursor ? decodeCursor(cursor) : null;
    const version = await getLessonsVersion(app.pool);
    return sendCachedJson(reply, JSON.stringify([version, limit, after]), async () => {
      const lessons = await listLessons(app.pool, { limit: limit + 1, after });
      return createPage(lessons, limit, ({ order, id }) => [order, id]);
    });
  });
}
